import assert from 'node:assert/strict';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { ApiError } from '../../src/api/apiClient';
import { selectRefusedEntries } from '../../src/store/selectors';
import { saveCredentials } from '../../src/sync/credentials';
import { discardWrite, retryWrite, submitWrite } from '../../src/sync/queueActions';
import { TestPhone } from '../support/testPhone';
import { assertStampsBalance } from './invariants';
import { USER_ACTIONS } from './userActions';

const CLOCK_OFFSETS_MS = [
  0,
  7 * MINUTE_MS,
  -7 * MINUTE_MS,
  3 * HOUR_MS,
  -5 * HOUR_MS,
  -400 * DAY_MS,
];
const KILL_PROBABILITY = 0.04;
const TAP_DURING_SAVE_PROBABILITY = 0.03;

/** A phone with a wrong clock, a faulty network, random kills and a user who taps at any moment. */
export class SimulatedPhone extends TestPhone {
  /** Actions that a kill may still lose, because their first save may not have finished. */
  unsavedActions = [];

  constructor(simulation, credentials) {
    const { server, random } = simulation;
    const clockOffsetMs = random.pickItem(CLOCK_OFFSETS_MS);
    super({
      credentials,
      createId: random.createId,
      getNow: () => addMilliseconds(server.now, clockOffsetMs),
    });
    Object.assign(this, { simulation, random, credentials });
    this.api = { send: (request) => (this.lastRequest = this.sendRequest(request)) };
    this.onStorageCall = this.injectStorageFault;
  }

  async sendRequest(request) {
    const { simulation } = this;
    try {
      if (!simulation.hasFaults) return await simulation.network.deliverRequest(request);
      const response = await simulation.network.sendWithFaults(request);
      await simulation.runConcurrentStep(this);
      return response;
    } catch (error) {
      // The app treats any error as a failed sync, which would hide a violation.
      if (!(error instanceof ApiError)) simulation.errors.push(error);
      throw error;
    }
  }

  injectStorageFault(method, argument) {
    if (!this.simulation.hasFaults) return;
    if (this.random.getBoolean(KILL_PROBABILITY)) {
      // On iOS, a call with several keys is not atomic.
      if (method === 'multiSet' || method === 'multiRemove')
        void this.storage[method](argument.slice(0, this.random.getInteger(argument.length + 1)));
      this.simulation.countEvent('kill');
      this.kill();
    } else if (this.random.getBoolean(TAP_DURING_SAVE_PROBABILITY)) {
      this.performUserAction();
    }
  }

  performUserAction() {
    if (!this.isRunning || !this.state.data.position) return;
    let takenAmount;
    const createMoneyEntry = () => {
      takenAmount = this.simulation.nextAmount++;
      return { method: this.random.pickItem(['cash', 'card']), amount: takenAmount };
    };
    const getAction = this.random.pickWeighted(
      USER_ACTIONS[this.credentials.account.membership.role],
    );
    const action = getAction({ view: this.view, random: this.random, createMoneyEntry });
    if (!action) return;
    const trueTime = this.simulation.server.now;
    this.dispatchAndRecord(submitWrite(action.request), { ...action, takenAmount, trueTime });
  }

  resolveRefusedWrite() {
    const entry = this.random.pickItem(selectRefusedEntries(this.state));
    if (!entry) return;
    const action = this.simulation.actions.get(entry.write.id);
    if (this.random.getBoolean(0.6)) {
      this.simulation.countEvent('retry');
      this.dispatchAndRecord(retryWrite(entry.write.id), action);
    } else {
      this.simulation.countEvent('discard');
      const dismissal = { request: { payload: {} }, undoneAmount: action.takenAmount };
      this.dispatchAndRecord(discardWrite(entry.write.id), dismissal);
    }
  }

  /** If `thunk` queues a write, records `details` as the user's intent behind it. */
  dispatchAndRecord(thunk, details) {
    const { actions } = this.simulation;
    void this.store.dispatch(thunk);
    const write = this.queue.at(-1)?.write;
    if (!write || actions.has(write.id)) return;
    const action = { ...details, write, mustArrive: false };
    actions.set(write.id, action);
    this.unsavedActions.push(action);
  }

  /** Call when storage is idle. Restarts a killed app, and signs in again after a 401. */
  async recover() {
    await this.lastRequest?.catch(() => undefined);
    for (const action of this.unsavedActions.splice(0)) action.mustArrive = this.isRunning;
    if (!this.isRunning) {
      await this.start();
      return this.recover();
    }
    assert.ok(this.state.data.position, 'A kill left the phone without a cache');
    assertStampsBalance(this.view);
    for (const { write } of this.queue) this.simulation.actions.get(write.id).mustArrive = true;
    if (this.state.auth.isExpired) await this.dispatch(saveCredentials(this.credentials));
  }
}
