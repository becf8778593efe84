import range from 'lodash/range';
import { beforeEach, expect, test, vi } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { ApiError } from '../../src/api/apiClient';
import { setUpServer } from '../support/setUpServer';
import { TestPhone } from '../support/testPhone';

const NEXT_DAY = '2027-01-13T00:05:00.000Z';
const server = setUpServer();
let owner, phone;

beforeEach(async () => {
  server.fixedNow = '2027-01-12T23:55:00.000Z';
  owner = await server.createOwner();
  phone = await TestPhone.connect(server, owner);
});

test("the first sync of the studio's day moves the cached window", async () => {
  server.fixedNow = NEXT_DAY;
  await phone.sync();
  expect(phone.state.data.position.window).toEqual({ from: '2026-12-30', to: '2027-01-27' });
});

test('a snapshot that timed out is retried with a longer timeout', async () => {
  server.fixedNow = NEXT_DAY;
  const sendSpy = vi.spyOn(phone.api, 'send').mockRejectedValueOnce(new ApiError(0, 'timeout'));
  await phone.sync();
  await phone.sync();
  expect(sendSpy.mock.calls.map(([{ timeoutMs }]) => timeoutMs)).toEqual([undefined, 60_000]);
});

test('changes that span several pages are applied together or not at all', async () => {
  await owner.applyWrites(range(2100).map(() => writes.buildMember()));
  const { send } = phone.api;
  vi.spyOn(phone.api, 'send')
    .mockImplementationOnce(send)
    .mockRejectedValueOnce(new ApiError(0, 'timeout'));

  await phone.sync();
  expect(phone.view.list('members')).toHaveLength(0);
  await phone.sync();
  expect(phone.view.list('members')).toHaveLength(2100);
});
