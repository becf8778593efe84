import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import * as writes from '../../dev/writeBuilders';
import { filterReadableRecords } from '../../domain/permissions';
import { RecordStore } from '../../domain/store/recordStore';
import { addMilliseconds, MINUTE_MS } from '../../domain/time';
import { createPendingWrite } from '../../domain/writes/write';
import { selectAuthor, selectPendingCount } from '../../src/store/selectors';
import { toComparableRecords } from '../support/comparableRecords';
import { FaultyNetwork } from './faultyNetwork';
import { assertServerInvariants } from './invariants';
import { SeededRandom } from './seededRandom';
import { SimulatedPhone } from './simulatedPhone';

const STEP_COUNT = 40;
/** The second one crosses midnight in the studio's zone, when each phone takes a new snapshot. */
const START_TIMES = ['2027-01-12T18:00:00.000Z', '2027-01-31T23:40:00.000Z'];

/** One seed: the owner's two phones and an assistant's phone work on two sessions of one studio. */
class Simulation {
  hasFaults = false;
  isInConcurrentStep = false;
  /** By write id: what the user meant. See userActions.js. */
  actions = new Map();
  errors = [];
  nextAmount = 501;
  eventCounts = {};

  constructor(server, seed) {
    this.server = server;
    this.random = new SeededRandom(seed);
    this.network = new FaultyNetwork(server, this.random, this.countEvent);
  }

  countEvent = (name) => {
    this.eventCounts[name] = (this.eventCounts[name] ?? 0) + 1;
  };

  /** Few members with few stamps, so that the phones collide often. */
  async setUp() {
    const { server, random } = this;
    server.now = random.pickItem(START_TIMES);
    const { owner, assistant } = await server.createStudio(`seed-${random.seed}`);
    this.studioId = owner.account.membership.studioId;

    const withSeededId = (request) => ({ ...request, docId: random.createId() });
    const members = ['Aisha', 'Ben', 'Chloé'].map((firstName) =>
      withSeededId(writes.buildMember({ firstName })),
    );
    const requests = [
      ...members,
      withSeededId(writes.buildLegacyCard(members[0].docId, { remaining: 1 })),
      withSeededId(writes.buildLegacyCard(members[1].docId, { remaining: 3 })),
      withSeededId(writes.buildSession(server.now)),
      withSeededId(writes.buildSession(addMilliseconds(server.now, 30 * MINUTE_MS))),
    ];
    const body = {
      sentAt: server.now,
      writes: requests.map((request) => createPendingWrite(request, random.createId(), server.now)),
    };
    await server.send({ method: 'POST', path: '/sync/writes', body, token: owner.token });

    this.phones = [owner, owner, assistant].map(
      (credentials) => new SimulatedPhone(this, credentials),
    );
    for (const phone of this.phones) await phone.start();
    await this.syncPhones(this.phones);
  }

  async syncPhones(phones) {
    for (const phone of phones) {
      const isSynced = await phone.sync();
      if (this.errors.length > 0) throw this.errors[0];
      assert.ok(isSynced, `A sync without faults failed: ${phone.state.connection.failureCode}`);
    }
  }

  /** Runs while a response is on its way to `waitingPhone`. */
  async runConcurrentStep(waitingPhone) {
    if (this.random.getBoolean(0.2)) waitingPhone.performUserAction();
    if (this.isInConcurrentStep || !this.random.getBoolean(0.1)) return;
    this.isInConcurrentStep = true;
    const otherPhone = this.random.pickItem(this.phones.filter((phone) => phone !== waitingPhone));
    await otherPhone.sync();
    await otherPhone.recover();
    this.isInConcurrentStep = false;
  }

  async runStep() {
    const { server, random } = this;
    server.now = addMilliseconds(server.now, 1 + random.getInteger(2 * MINUTE_MS));
    const phone = random.pickItem(this.phones);
    await random.pickWeighted([
      [32, () => phone.performUserAction()],
      [11, () => phone.sync()],
      [5, () => phone.resolveRefusedWrite()],
      [2, () => this.network.deliverLateRequests()],
    ])();
    await setImmediate();
    await phone.recover();
  }

  async drainQueues() {
    await this.network.deliverLateRequests();
    await this.syncPhones(this.phones.filter((phone) => selectPendingCount(phone.state) > 0));
    await this.syncPhones(this.phones);
  }

  async assertInvariants() {
    const { arrivals } = this.network;
    for (const { write, mustArrive } of this.actions.values())
      assert.ok(
        !mustArrive || arrivals.has(write.id),
        `Saved write ${write.id} never reached the server`,
      );

    const lists = await this.server.loadAllRecords(this.studioId);
    const history = [...arrivals].map(([id, arrival]) => ({ ...this.actions.get(id), ...arrival }));
    assertServerInvariants(RecordStore.create(lists), history);
    for (const { result } of history) this.countEvent(result.code ?? 'accepted');
    for (const { kind } of lists.reviews ?? []) this.countEvent(kind);

    for (const phone of this.phones) {
      const readable = filterReadableRecords(selectAuthor(phone.state), lists);
      const expected = toComparableRecords(RecordStore.create(readable));
      assert.deepEqual(toComparableRecords(phone.view), expected);
      // A restart shows that storage holds the same as memory did.
      await phone.start();
      assert.equal(selectPendingCount(phone.state), 0, 'A phone has pending writes at rest');
      assert.deepEqual(toComparableRecords(phone.view), expected);
    }
  }
}

/** Resolves with the counts of the seed's faults and outcomes. Rejects on a violation. */
export async function runSeed(server, seed) {
  const simulation = new Simulation(server, seed);
  try {
    await simulation.setUp();
    simulation.hasFaults = true;
    for (let step = 0; step < STEP_COUNT; step++) await simulation.runStep();
    simulation.hasFaults = false;
    await simulation.drainQueues();
    await simulation.assertInvariants();
  } catch (error) {
    throw new Error(`Seed ${seed}: ${error.message}`, { cause: error });
  }
  return simulation.eventCounts;
}
