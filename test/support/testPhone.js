import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { createHttpClient } from '../../src/api/httpClient';
import { restoreAccount } from '../../src/store/accountActions';
import { createAppStore } from '../../src/store/createAppStore';
import { submitWrite } from '../../src/sync/queueActions';
import { syncNow } from '../../src/sync/syncNow';
import { createMemoryKeyValueStore, createMemoryTokenStore } from './memoryStorage';

const STORAGE_METHODS = ['getItem', 'getAllKeys', 'multiGet', 'multiSet', 'multiRemove'];

/** The app's real store and sync code without its screens. Storage outlives `kill` and `start`. */
export class TestPhone {
  storage = createMemoryKeyValueStore();
  /** Called with the method name and argument before each storage call. It may throw or kill. */
  onStorageCall = null;

  constructor({
    api,
    credentials,
    getNow = () => new Date().toISOString(),
    createId = randomUUID,
  }) {
    Object.assign(this, { api, getNow, createId, tokenStore: createMemoryTokenStore(credentials) });
  }

  /** Starts a phone and loads its first snapshot. */
  static async open(options) {
    const phone = new TestPhone(options);
    await phone.start();
    if (!(await phone.sync()))
      throw new Error(`First sync failed: ${phone.state.connection.failureCode}`);
    return phone;
  }

  /** Opens a phone that calls the server at `url` over HTTP, signed in as `client`. */
  static connect({ url, getNow }, { token, account }) {
    return TestPhone.open({ api: createHttpClient(url), credentials: { token, account }, getNow });
  }

  get state() {
    return this.store.getState();
  }

  get view() {
    return this.state.data.view;
  }

  get queue() {
    return this.state.data.queue;
  }

  get isRunning() {
    return !this.process.signal.aborted;
  }

  /** Starts the app from storage. A running app is killed first. */
  async start() {
    this.kill();
    this.process = new AbortController();
    const { signal } = this.process;
    this.killed = new Promise((resolve) => signal.addEventListener('abort', () => resolve(false)));
    const callUnlessKilled = (call) => (signal.aborted ? new Promise(() => {}) : call());

    const createStorageMethod = (name) => async (argument) => {
      if (!signal.aborted) this.onStorageCall?.(name, argument);
      return callUnlessKilled(() => this.storage[name](argument));
    };
    const send = (request) =>
      callUnlessKilled(() => this.api.send(request).finally(() => callUnlessKilled(() => {})));
    this.store = createAppStore({
      api: { send },
      keyValueStore: Object.fromEntries(
        STORAGE_METHODS.map((name) => [name, createStorageMethod(name)]),
      ),
      tokenStore: this.tokenStore,
      getNow: this.getNow,
      createId: this.createId,
    });
    await this.dispatch(restoreAccount());
  }

  /** No storage call or request of the running app completes after this. */
  kill() {
    this.process?.abort();
  }

  /** Resolves with the action's result once storage is idle, or with false if the app is killed. */
  async dispatch(action) {
    const result = await Promise.race([this.store.dispatch(action), this.killed]);
    await setImmediate();
    return result;
  }

  /** Queues a write, throws if the phone refuses it, and returns its `docId`. */
  async submitWrite(request) {
    const { code } = await this.dispatch(submitWrite(request));
    if (code) throw new Error(`Write refused with "${code}": ${JSON.stringify(request)}`);
    return request.docId;
  }

  sync() {
    return this.dispatch(syncNow());
  }
}
