import * as writes from '../../dev/writeBuilders';
import { getComparison, getTrendUnit, splitRange } from '../../domain/insights/periods';
import { addMilliseconds, DAY_MS } from '../../domain/time';
import { FakeApi } from '../support/fakeApi';
import { MemoryStudio } from '../support/memoryStudio';

export const NOW = '2027-01-07T18:05:00.000Z';
const CLASS_START = '2027-01-07T18:00:00.000Z';

const IMPORT_PREVIEW = {
  rows: [
    {
      rowNumber: 2,
      status: 'new',
      firstName: 'Dan',
      lastName: 'Whitlock',
      email: null,
      phone: null,
      notes: '',
      stampsLeft: 0,
      expiresOn: null,
      owed: 0,
      credit: null,
      archived: false,
      reference: null,
      keepsBalances: false,
    },
  ],
  problems: [{ rowNumber: 3, code: 'missing_name' }],
  columns: [{ heading: 'Name', example: 'Dan Whitlock', field: 'fullName' }],
  hasHeader: true,
  sheet: '',
  sheets: [''],
};

function addRecords(studio) {
  const addMember = (firstName, lastName, fields) =>
    studio.applyWrite(writes.buildMember({ firstName, lastName, ...fields }));
  const memberId = addMember('Aisha', 'Rahman', { email: 'aisha@example.org', notes: 'Left knee' });
  const cashMemberId = addMember('Ben', 'Okafor');
  const lapsedMemberId = addMember('Chloé', 'Martin');

  const templateId = studio.applyWrite(
    writes.buildClassTemplate({ weekday: 4, startTime: '18:00', location: 'Main hall' }),
  );
  const sessionFields = { templateId, published: true, bookMemberIds: [memberId, cashMemberId] };
  const sessionId = studio.applyWrite(writes.buildSession(CLASS_START, sessionFields));
  const nextSessionId = studio.applyWrite(
    writes.buildSession(addMilliseconds(CLASS_START, 7 * DAY_MS), sessionFields),
  );

  const cardTemplateId = studio.applyWrite(writes.buildCardTemplate({ validDays: 90 }));
  const cardId = studio.applyWrite(writes.buildCardSale(memberId, { templateId: cardTemplateId }));
  studio.applyWrite(writes.buildLegacyCard(cashMemberId, { remaining: 1 }));

  studio.applyWrite(writes.buildPaidCheckIn(sessionId, cashMemberId, 'cash'));
  // The second payment replaces one that its phone had not seen, which creates a review.
  studio.applyWrite(writes.buildPaidCheckIn(sessionId, memberId, 'cash'));
  studio.applyWrite(writes.buildPaidCheckIn(sessionId, memberId, 'due'));
  studio.applyWrite(
    writes.buildWrite('studios.update', studio.owner.studioId, { bookingEnabled: true }),
  );
  return { memberId, lapsedMemberId, templateId, sessionId, nextSessionId, cardTemplateId, cardId };
}

function buildReport(range, { title, colour }) {
  const { isRunning, elapsed, previous } = getComparison(range, NOW.slice(0, 10));
  const trendUnit = getTrendUnit(range);
  const totals = { attendance: 9, revenue: 7200, duesCollected: 800, totalReceived: 8000 };
  const classTotals = { sessionCount: 1, attendance: 9, averageFill: 0.75 };
  const buildFigures = (period) => ({
    ...period,
    ...totals,
    ...classTotals,
    memberCount: 9,
    revenueByMethod: { cash: 4000, card: 3200 },
    revenueByKind: { class: 200, cardSale: 7000 },
    countByMethod: { stamp: 3, free: 0, due: 1 },
    trend: splitRange(period, trendUnit).map((bucket) => ({ ...bucket, ...totals })),
  });
  return {
    computedAt: NOW,
    isRunning,
    trendUnit,
    current: { ...buildFigures(elapsed), ...range },
    previous: buildFigures(previous),
    owed: { amount: 800, memberCount: 1 },
    busiestTimes: [{ weekday: 4, hour: 18, attendance: 9 }],
    classes: [{ key: title, title, colour, ...classTotals, previousAverageFill: 0.5 }],
  };
}

/** Fixed responses for the routes that the server computes in SQL. */
function buildRoutes({ records }, ids) {
  const session = records.get('sessions', ids.sessionId);
  const card = records.get('stampCards', ids.cardId);
  const lastVisit = { lastSeenAt: '2026-11-26T18:00:00.000Z', lastClassTitle: session.title };
  const getEmptyHistory = () => ({ entries: [], nextCursor: null });
  return {
    'GET /booking/overview': () => ({ linkPrefix: 'https://example.org/b/', publishedCount: 1 }),
    'GET /cards/activity': () => ({ cards: [], events: [], next: null }),
    'GET /cards/extension': () => ({
      cardCount: 1,
      cards: [{ ...card, expiresAt: addMilliseconds(NOW, 90 * DAY_MS) }],
    }),
    'GET /cards/finished': () => ({ cards: [], next: null }),
    [`GET /cards/${card.id}`]: () => ({ records: { stampCards: [card] } }),
    'POST /imports/preview': () => IMPORT_PREVIEW,
    'GET /insights': ({ query }) => buildReport(query, session),
    'GET /insights/lapsed-members': () => ({
      members: [{ ...records.get('members', ids.lapsedMemberId), ...lastVisit, visitCount: 6 }],
    }),
    'GET /insights/sessions': () => ({
      sessions: [{ ...session, attendance: 2, takings: 800 }],
      nextCursor: null,
    }),
    [`GET /members/${ids.memberId}/attendances`]: getEmptyHistory,
    [`GET /members/${ids.memberId}/deletion-preview`]: () => ({
      attendanceCount: 1,
      paymentCount: 2,
      cardCount: 1,
      bookingCount: 2,
      revenue: 7000,
      duesCollected: 0,
    }),
    [`GET /members/${ids.memberId}/payments`]: getEmptyHistory,
    'GET /members/merge-preview': ({ query }) => ({
      member: records.get('members', query.keptId),
      stampCount: 11,
      attendanceCount: 1,
      overlaps: [],
    }),
    'POST /schedule/changes/preview': () => ({
      sessions: [records.get('sessions', ids.nextSessionId)],
      notifiedCount: 1,
      payments: [],
      attendedCount: 0,
      paidCount: 0,
    }),
    'POST /schedule/overlaps': () => ({ sessions: [] }),
    [`GET /schedule/templates/${ids.templateId}/dates`]: () => ({
      dates: [
        { date: '2027-01-14', status: 'scheduled' },
        { date: '2027-01-21', status: 'available' },
      ],
    }),
  };
}

/** Returns a fake API with content for every screen at `NOW`, and the ids of its records. */
export function createExampleStudio() {
  const studio = new MemoryStudio();
  studio.fixedNow = NOW;
  const ids = addRecords(studio);
  const api = new FakeApi(studio);
  Object.assign(api.routes, buildRoutes(studio, ids));
  return { api, ...ids };
}
