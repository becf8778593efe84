import { randomUUID } from 'node:crypto';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { splitFullName } from '../../domain/members';
import type { Instant, PaymentMethod } from '../../domain/records';
import { getSessionEnd } from '../../domain/sessions';
import { normalizeText } from '../../domain/text';
import {
  addDays,
  addMilliseconds,
  DAY_MS,
  fromWallTime,
  getWeekday,
  MINUTE_MS,
  toInstant,
  toLocalDate,
} from '../../domain/time';
import { createRandom } from '../random';
import type { DatedRequest } from '../studioClient';
import * as writes from '../writeBuilders';
import { DEMO_CLASSES, DEMO_NAMES, DEMO_NOTES, DEMO_STUDIO } from './demoData';

const PAST_WEEK_COUNT = 10;
const REGULAR_COUNT = 9;
const USUAL_METHODS: PaymentMethod[] = ['stamp', 'stamp', 'cash', 'cash', 'card', 'card'];
/** Replaces the usual method: by position in the live class, and at random in past ones. */
const EXCEPTIONS: Record<number, PaymentMethod> = { 2: 'due', 4: 'free' };
const EXCEPTION_ODDS = 35;
const { timeZone } = DEMO_STUDIO;

function createMembers() {
  return DEMO_NAMES.map((name, index) => ({
    request: writes.buildMember({
      ...splitFullName(name),
      email: `${normalizeText(name).replace(' ', '.')}@example.org`,
      phone: `07700 900${100 + index}`,
      notes: DEMO_NOTES[name],
    }),
    usualMethod: USUAL_METHODS[index % USUAL_METHODS.length] ?? 'cash',
    /** The last two members stop coming, so that "Not seen lately" has entries. */
    absentDays: index >= DEMO_NAMES.length - 2 ? 35 : 0,
    stampsLeft: 0,
  }));
}

type DemoMember = ReturnType<typeof createMembers>[number];

function createClasses(members: DemoMember[], now: Instant) {
  const quarterHourMs = 15 * MINUTE_MS;
  const liveStart = toInstant(Math.floor(Date.parse(now) / quarterHourMs) * quarterHourMs);
  return DEMO_CLASSES.map(({ dayOffset, startTime, ...details }, index) => {
    const date = addDays(toLocalDate(now, timeZone), dayOffset);
    const regulars = members.slice(index * 3, index * 3 + REGULAR_COUNT);
    const addRegularIds = regulars.map((member) => member.request.docId);
    const template = writes.buildClassTemplate({
      ...details,
      weekday: getWeekday(date),
      startTime,
      addRegularIds,
    });
    const sessionFields = {
      ...details,
      templateId: template.docId,
      seriesId: randomUUID(),
      published: true,
    };
    const sessions = range(-PAST_WEEK_COUNT, index === 1 ? 2 : 9).map((week) => {
      const isLive = index === 0 && week === 0;
      const startsAt = isLive
        ? liveStart
        : fromWallTime({ date: addDays(date, week * 7), time: startTime }, timeZone);
      const bookMemberIds = week === 0 && startsAt > now ? addRegularIds.slice(0, 4 + index) : [];
      return {
        request: writes.buildSession(startsAt, { ...sessionFields, bookMemberIds }),
        regulars,
      };
    });
    return { template, sessions };
  });
}

/** Returns ten weeks of a studio's history as writes, ending in a class that is on at `now`. */
export function createDemoWrites(studioId: string, now: Instant): DatedRequest[] {
  const getRandom = createRandom('willow');
  const members = createMembers();
  const classes = createClasses(members, now);
  const sessions = sortBy(
    classes.flatMap((demoClass) => demoClass.sessions),
    'request.payload.startsAt',
  );
  const cardTemplate = writes.buildCardTemplate({ validDays: 90 });
  const openedAt = addMilliseconds(now, -(PAST_WEEK_COUNT + 1) * 7 * DAY_MS);

  const requests: DatedRequest[] = [
    writes.buildWrite('studios.update', studioId, { bookingEnabled: true }),
    ...members.map((member) => member.request),
    ...members.slice(-4, -2).map((member) => writes.buildLegacyCard(member.request.docId)),
    ...classes.map((demoClass) => demoClass.template),
    writes.buildClassTemplate({ title: 'One-to-one', capacity: 1, price: 4000, colour: '#C084FC' }),
    cardTemplate,
    writes.buildCardTemplate({ name: '5-class taster', stamps: 5, price: 3750, validDays: 42 }),
    ...sessions.map((session) => session.request),
  ].map((request) => ({ ...request, at: openedAt }));

  for (const { request, regulars } of sessions.filter(
    (session) => session.request.payload.startsAt <= now,
  )) {
    const { startsAt: at, price } = request.payload;
    const endsAt = getSessionEnd(request.payload);
    const isOver = endsAt < now;
    const attendees = regulars.filter((member, index) =>
      isOver
        ? getRandom() < 0.85 && addMilliseconds(at, member.absentDays * DAY_MS) < now
        : index % 2 === 0,
    );
    for (const [index, member] of attendees.entries()) {
      const memberId = member.request.docId;
      const exception = EXCEPTIONS[isOver ? Math.floor(getRandom() * EXCEPTION_ODDS) : index];
      const method = exception ?? member.usualMethod;
      if (method === 'stamp' && member.stampsLeft === 0) {
        const sale = {
          templateId: cardTemplate.docId,
          payment: { method: 'card', amount: 7000 },
        } as const;
        requests.push({ ...writes.buildCardSale(memberId, sale), at });
        member.stampsLeft = cardTemplate.payload.stamps;
      }
      if (method === 'stamp') member.stampsLeft -= 1;
      requests.push({ ...writes.buildPaidCheckIn(request.docId, memberId, method, price), at });
      const settledAt = addMilliseconds(at, 21 * DAY_MS);
      if (method === 'due' && settledAt < now)
        requests.push({ ...writes.buildSettlement(memberId, price), at: settledAt });
    }
    if (isOver)
      requests.push({
        ...writes.buildWrite('sessions.update', request.docId, { status: 'closed' }),
        at: endsAt,
      });
  }
  return sortBy(requests, 'at');
}
