import { expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { createDemoStudio } from '../../dev/demo/createDemoStudio';
import { setUpServer } from '../support/setUpServer';
import { createEmail } from '../support/testServer';

const server = setUpServer();

test('a pull returns only the changes since its cursor', async () => {
  const owner = await server.createOwner();
  await owner.applyWrite(writes.buildMember({ firstName: 'Before' }));
  const { cursor } = await owner.get('/sync');
  await owner.applyWrite(writes.buildMember({ firstName: 'After' }));

  const page = await owner.get('/sync', { since: cursor });

  expect(page.snapshot).toBe(false);
  expect(page.changes.members.map((member) => member.firstName)).toEqual(['After']);
});

test('the demo studio has a class on now', async () => {
  const owner = await createDemoStudio(server, createEmail());
  const sessions = (await owner.fetchSnapshot()).list('sessions');
  const minutesSinceStart = sessions.map(
    ({ startsAt }) => (Date.now() - Date.parse(startsAt)) / 60_000,
  );
  expect(minutesSinceStart.some((minutes) => minutes >= 0 && minutes < 20)).toBe(true);
});
