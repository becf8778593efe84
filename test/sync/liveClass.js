import { expect } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { selectPendingCount } from '../../src/store/selectors';
import { toComparableRecords } from '../support/comparableRecords';
import { TestPhone } from '../support/testPhone';

/** Creates a studio with one member and a session that starts now, open on two phones. */
export async function createLiveClass(server) {
  const owner = await server.createOwner();
  const assistant = await server.createAssistant(owner);
  const memberId = await owner.applyWrite(writes.buildMember());
  const sessionId = await owner.applyWrite(writes.buildSession(server.getNow()));
  return {
    owner,
    assistant,
    memberId,
    sessionId,
    ownerPhone: await TestPhone.connect(server, owner),
    assistantPhone: await TestPhone.connect(server, assistant),
  };
}

/** Sends each phone's queue in the given order, then lets each phone pull the others' writes. */
export async function syncInOrder(...phones) {
  for (const phone of [...phones, ...phones]) expect(await phone.sync()).toBe(true);
}

export async function expectConverged(phone, client) {
  expect(selectPendingCount(phone.state)).toBe(0);
  expect(toComparableRecords(phone.view)).toEqual(
    toComparableRecords(await client.fetchSnapshot()),
  );
}
