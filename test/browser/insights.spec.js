import { readFile } from 'node:fs/promises';
import times from 'lodash/times';
import * as writes from '../../dev/writeBuilders';
import { addMilliseconds, DAY_MS } from '../../domain/time';
import { buildTakingsExample } from '../support/takingsExample';
import { expect, expectAccessible, getButton, openTab, pickDateTime, test } from './fixtures';
import { listStudioStorageKeys } from './settingsPage';

const MARCH_SESSION_START = '2026-03-10T18:00:00.000Z';

/** Records £40 cash, £20 card and 3 stamp uses in one session. */
function buildPaidSession(at) {
  const session = writes.buildSession(at);
  const visits = ['cash', 'cash', 'card', 'stamp', 'stamp', 'stamp'].flatMap((method) => {
    const member = writes.buildMember();
    return [
      member,
      writes.buildLegacyCard(member.docId),
      { ...writes.buildPaidCheckIn(session.docId, member.docId, method, 2000), at },
    ];
  });
  return [session, ...visits];
}

async function openInsights(openApp, owner, contextOptions) {
  const page = await openApp(owner, contextOptions);
  await openTab(page, 'Insights');
  return page;
}

async function choosePeriod(page, from, to) {
  await openTab(page, 'Custom');
  await pickDateTime(page, 'First day', from);
  await pickDateTime(page, 'Last day', to);
  await getButton(page, 'Show figures').click();
}

function getFigure(page, name) {
  return page.getByTestId(`figure-${name}`).last();
}

/** Unlike `setOffline`, this still lets the page reload. */
function blockApi(page, server) {
  return page.route(`${server.url}/**`, (route) => route.abort());
}

test('acceptance: £40 cash, £20 card and 3 stamps are £60 revenue, 67% cash and 33% card', async ({
  openApp,
  owner,
  server,
}) => {
  await owner.applyWrites(buildPaidSession(server.getNow()));

  const page = await openInsights(openApp, owner);

  await expect(getFigure(page, 'revenue')).toHaveText('Revenue£60new');
  await expect(page.getByText('Cash 67%')).toBeVisible();
  await expect(page.getByText('Card 33%')).toBeVisible();
  await expect(page.getByText('3 stamps')).toBeVisible();
  await expectAccessible(page);
});

test('a studio with no data is told how figures appear', async ({ openApp, owner }) => {
  const page = await openInsights(openApp, owner);

  await expect(page.getByRole('heading', { name: 'Nothing in this period' })).toBeVisible();
  await expectAccessible(page);
});

test('a reversed period and one over five years are refused', async ({ openApp, owner }) => {
  const page = await openInsights(openApp, owner);

  await choosePeriod(page, '2026-03-31', '2026-03-01');
  await expect(page.getByRole('alert')).toHaveText(
    'Choose a last day that isn’t before the first.',
  );
  await pickDateTime(page, 'First day', '2021-03-01');
  await expect(page.getByRole('alert')).toHaveText('Choose a period of up to five years.');
  await expectAccessible(page);
});

test('touching the trend shows the value of that day', async ({ openApp, owner }) => {
  await owner.applyWrites(buildPaidSession(MARCH_SESSION_START));
  const page = await openInsights(openApp, owner, { hasTouch: true });
  await choosePeriod(page, '2026-03-09', '2026-03-11');

  await page.getByRole('slider', { name: /^Attendance trend. Highest: Tue 10 Mar/ }).tap();

  await expect(page.getByTestId('trend-current')).toHaveText(/^Tue 10 Mar( 2026)?6$/);
  await expect(page.getByTestId('trend-previous')).toHaveText(/^Sat 7 Mar( 2026)?0$/);
});

test('a partial last week is a ring and not part of the line', async ({ openApp, owner }) => {
  await owner.applyWrites(buildPaidSession(MARCH_SESSION_START));
  const page = await openInsights(openApp, owner);
  await choosePeriod(page, '2026-03-01', '2026-03-31');

  const chart = page.getByRole('slider', { name: /^Attendance trend/ });

  await expect(chart.locator('circle')).toHaveCount(1);
  // Three segments join the four whole weeks.
  await expect(chart.locator('path').last()).toHaveAttribute('d', /^M[^L]+(L[^L]+){3}$/);
});

test('class history loads its next page and opens an old session', async ({ openApp, owner }) => {
  const laterSessions = times(55, () =>
    writes.buildSession('2026-03-20T09:00:00.000Z', { title: 'Mat Pilates' }),
  );
  await owner.applyWrites([...buildPaidSession(MARCH_SESSION_START), ...laterSessions]);
  const page = await openInsights(openApp, owner);
  await choosePeriod(page, '2026-03-01', '2026-03-31');
  await page.getByRole('button', { name: 'Class history' }).click();
  const oldestRow = page.getByRole('button', { name: '6 of 12 attended, £60 taken' });

  await expect(async () => {
    await page.getByTestId('held-session').last().scrollIntoViewIfNeeded();
    await expect(oldestRow).toBeVisible({ timeout: 500 });
  }).toPass();
  await expectAccessible(page);
  await oldestRow.click();

  await expect(page.getByRole('heading', { name: 'Vinyasa 60' })).toBeVisible();
});

test('a regular who is not seen lately opens their profile', async ({ openApp, owner, server }) => {
  const member = writes.buildMember();
  const visits = [5, 6, 7].flatMap((weekCount) => {
    const session = writes.buildSession(addMilliseconds(server.getNow(), -weekCount * 7 * DAY_MS));
    return [session, writes.buildAttendance(session.docId, member.docId)];
  });
  await owner.applyWrites([member, ...visits]);
  const page = await openInsights(openApp, owner);

  await page.getByRole('button', { name: 'Not seen lately' }).click();
  await expect(page.getByText('3 visits · Vinyasa 60')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Aisha Rahman' }).click();

  await expect(page.getByRole('heading', { name: 'Aisha Rahman' })).toBeVisible();
});

test('the last figures survive a restart without a connection', async ({
  openApp,
  owner,
  server,
}) => {
  await owner.applyWrites(buildPaidSession(server.getNow()));
  const page = await openInsights(openApp, owner);
  await expect
    .poll(() => listStudioStorageKeys(page))
    .toContainEqual(expect.stringMatching(/insights$/));

  await blockApi(page, server);
  await page.reload();
  await openTab(page, 'Insights');

  await expect(getFigure(page, 'revenue')).toContainText('£60');
  await expect(page.getByText(/^Saved figures \(\w+ \d\d:\d\d\)/)).toBeVisible();
});

test.describe('with £8 cash taken offline', () => {
  async function takeCashOffline({ openApp, owner, server }) {
    await owner.applyWrites(buildTakingsExample(server.getNow()));
    await owner.applyWrite(writes.buildMember({ firstName: 'Elif', lastName: 'Kaya' }));
    const page = await openInsights(openApp, owner);
    await expect(getFigure(page, 'revenue')).toContainText('£86');
    await blockApi(page, server);
    await getButton(page, 'Today’s takings').click();
    await page.getByRole('button', { name: 'Vinyasa 60' }).click();
    await page.getByRole('searchbox').fill('Elif');
    await getButton(page, 'Take cash £8: Elif Kaya').click();
    await getButton(page, 'Back').click();
    return page;
  }

  test('today’s takings include it', async ({ openApp, owner, server }) => {
    const page = await takeCashOffline({ openApp, owner, server });

    await expect(getFigure(page, 'cash')).toHaveText('Cash to count£94');
    await expect(getFigure(page, 'totalReceived')).toHaveText('Total received£102');
    await expectAccessible(page);
  });

  test('Insights counts it only after it is sent', async ({ openApp, owner, server }) => {
    const page = await takeCashOffline({ openApp, owner, server });
    await getButton(page, 'Back').click();
    const notice = page.getByText('1 change on this phone hasn’t been sent');
    await expect(notice).toBeVisible();
    await expect(getFigure(page, 'revenue')).toContainText('£86');

    await page.unrouteAll();

    await expect(getFigure(page, 'revenue')).toContainText('£94', { timeout: 45_000 });
    await expect(notice).toBeHidden();
  });
});

test('the takings of a day before the cached window load from the server', async ({
  openApp,
  owner,
}) => {
  await owner.applyWrites(buildTakingsExample(MARCH_SESSION_START));
  const page = await openInsights(openApp, owner);
  await getButton(page, 'Today’s takings').click();

  await pickDateTime(page, 'Day', '2026-03-10');

  await expect(getFigure(page, 'cash')).toHaveText('Cash to count£86');
  await expect(getFigure(page, 'totalReceived')).toHaveText('Total received£94');
});

test('the export holds the payments of the selected period', async ({ openApp, owner }) => {
  await owner.applyWrites(buildTakingsExample(MARCH_SESSION_START));
  await owner.applyWrites(buildPaidSession('2026-04-01T18:00:00.000Z'));
  const page = await openInsights(openApp, owner);
  await choosePeriod(page, '2026-03-01', '2026-03-31');

  const downloadStarted = page.waitForEvent('download');
  await getButton(page, 'Export payments').click();

  const csv = await readFile(await (await downloadStarted).path(), 'utf8');
  expect(csv).toContain('70.00');
  expect(csv).not.toContain('2026-04-01');
});
