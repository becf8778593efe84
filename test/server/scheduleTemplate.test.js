import { beforeEach, describe, expect, test } from 'vitest';
import { buildClassTemplate, buildMember, buildSession, buildWrite } from '../../dev/writeBuilders';
import { setUpServer } from '../support/setUpServer';
import {
  createTuesdayTemplate,
  fetchSessions,
  fetchSessionValues,
  NOW,
  scheduleDates,
  TUESDAYS,
} from '../support/weeklyClass';

const server = setUpServer();

let owner, templateId;
beforeEach(async () => {
  server.fixedNow = NOW;
  owner = await server.createOwner();
  templateId = await createTuesdayTemplate(owner, { colour: '#F472B6', location: 'Main hall' });
});

const countSeries = async () => new Set(await fetchSessionValues(owner, 'seriesId')).size;

test('a scheduled session copies its template and is unpublished by default', async () => {
  await scheduleDates(owner, templateId, ['2027-03-30']);
  expect(await fetchSessions(owner)).toMatchObject([
    {
      templateId,
      title: 'Vinyasa 60',
      startsAt: '2027-03-30T18:00:00.000Z',
      capacity: 12,
      price: 800,
      colour: '#F472B6',
      location: 'Main hall',
      published: false,
    },
  ]);
});

test("extending continues the template's series", async () => {
  await scheduleDates(owner, templateId, TUESDAYS.slice(0, 2));
  await scheduleDates(owner, templateId, TUESDAYS.slice(2));
  expect(await countSeries()).toBe(1);
});

test('a template without a start time gets a separate series for each time', async () => {
  const anyTimeId = await owner.applyWrite(buildClassTemplate({ title: 'One-to-one' }));
  await scheduleDates(owner, anyTimeId, TUESDAYS, { time: '10:00' });
  await scheduleDates(owner, anyTimeId, TUESDAYS, { time: '11:00' });
  expect(await countSeries()).toBe(2);
});

describe('a date is never made twice', () => {
  test('by two phones at once', async () => {
    const results = await Promise.all([
      scheduleDates(owner, templateId, TUESDAYS),
      scheduleDates(owner, templateId, TUESDAYS),
    ]);
    expect(results).toContainEqual({ createdCount: 0, skippedCount: 4 });
    expect(await fetchSessions(owner)).toHaveLength(4);
  });

  test('by one request that repeats it', async () => {
    await scheduleDates(owner, templateId, ['2027-03-09', '2027-03-09']);
    expect(await fetchSessions(owner)).toHaveLength(1);
  });

  test('when its session is at another time of that day', async () => {
    await scheduleDates(owner, templateId, ['2027-08-03'], { time: '09:00' });
    expect(await scheduleDates(owner, templateId, ['2027-08-03'])).toMatchObject({
      createdCount: 0,
    });
  });

  test('when its session was entered without the template', async () => {
    await owner.applyWrite(buildSession('2027-03-09T19:00:00Z'));
    expect(await scheduleDates(owner, templateId, TUESDAYS)).toEqual({
      createdCount: 3,
      skippedCount: 1,
    });
  });
});

test('the preview marks scheduled and cancelled dates', async () => {
  await scheduleDates(owner, templateId, ['2027-03-16', '2027-03-23']);
  const [, lastId] = await fetchSessionValues(owner, 'id');
  await owner.applyWrite(buildWrite('sessions.update', lastId, { status: 'cancelled' }));

  const { dates } = await owner.get(`/schedule/templates/${templateId}/dates`, {
    date: '2027-03-09',
    time: '19:00',
  });

  expect(dates.slice(0, 3)).toEqual([
    { date: '2027-03-09', status: 'available' },
    { date: '2027-03-16', status: 'scheduled' },
    { date: '2027-03-23', status: 'cancelled' },
  ]);
});

test.each([
  [{ published: true, bookRegulars: true }, 1],
  [{ published: true, bookRegulars: false }, 0],
  [{ published: false, bookRegulars: true }, 0],
])(
  'scheduling with %o books %i of an active and an archived regular',
  async (options, expectedCount) => {
    await owner.applyWrites(
      [false, true].map((archived) => buildMember({ assignedTemplateIds: [templateId], archived })),
    );
    await scheduleDates(owner, templateId, ['2027-03-09'], options);
    expect((await owner.fetchSnapshot()).list('bookings')).toHaveLength(expectedCount);
  },
);

test('an overlap is found in a later week of a repeat', async () => {
  await scheduleDates(owner, templateId, ['2027-03-30']);
  const repeat = { date: '2027-03-09', time: '19:30', durationMin: 60, weekCount: 4 };
  const { sessions } = await owner.post('/schedule/overlaps', repeat);
  expect(sessions).toMatchObject([{ startsAt: '2027-03-30T18:00:00.000Z' }]);
});

test.each([
  ['no dates', []],
  ['27 dates', Array(27).fill('2027-03-09')],
  ['a date that does not exist', ['2027-02-30']],
])('a request with %s is refused', async (_description, dates) => {
  await expect(scheduleDates(owner, templateId, dates)).rejects.toMatchObject({ code: 'invalid' });
});

test('an assistant cannot schedule', async () => {
  const assistant = await server.createAssistant(owner);
  await expect(scheduleDates(assistant, templateId, TUESDAYS)).rejects.toMatchObject({
    status: 403,
  });
});

test("another studio's template is not found", async () => {
  const otherOwner = await server.createOwner();
  await expect(scheduleDates(otherOwner, templateId, TUESDAYS)).rejects.toMatchObject({
    code: 'not_found',
  });
});
