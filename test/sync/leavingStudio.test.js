import { beforeEach, expect, test } from 'vitest';
import { buildMember, buildPaidCheckIn, buildSession } from '../../dev/writeBuilders';
import { ApiError } from '../../src/api/apiClient';
import { leaveStudio } from '../../src/store/accountActions';
import { setUpServer } from '../support/setUpServer';
import { TestPhone } from '../support/testPhone';

const server = setUpServer();

let owner;
let assistant;
let phone;

beforeEach(async () => {
  owner = await server.createOwner();
  assistant = await server.createAssistant(owner);
  const sessionId = await owner.applyWrite(buildSession(server.getNow()));
  const memberId = await owner.applyWrite(buildMember());
  phone = await TestPhone.connect(server, assistant);
  await phone.submitWrite(buildPaidCheckIn(sessionId, memberId, 'cash'));
});

test('leaving sends a queued payment first', async () => {
  await phone.dispatch(leaveStudio());

  expect((await owner.fetchSnapshot()).list('payments')).toMatchObject([{ amount: 800 }]);
});

test('leaving deletes the cache and queue', async () => {
  await phone.dispatch(leaveStudio());

  expect(await phone.storage.getAllKeys()).toEqual([]);
});

test('leaving is refused while the queue cannot be sent', async () => {
  const { api } = phone;
  phone.api = {
    send: (request) =>
      request.path === '/sync/writes'
        ? Promise.reject(new ApiError(500, 'internal'))
        : api.send(request),
  };

  await expect(phone.dispatch(leaveStudio())).rejects.toMatchObject({ code: 'unsent_writes' });
  expect(await assistant.get('/me')).toEqual(assistant.account);
});

test('leaving succeeds if the response to an earlier attempt was lost', async () => {
  await phone.sync();
  await assistant.post('/team/leave');

  await phone.dispatch(leaveStudio());

  expect(phone.state.auth.credentials.account.membership).toBeNull();
});
