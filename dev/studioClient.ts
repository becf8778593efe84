import { randomUUID } from 'node:crypto';
import type { Account, SignInResponse } from '../domain/api/account';
import {
  MAX_BATCH_SIZE,
  type PullResponse,
  type PushResponse,
  type WriteResult,
} from '../domain/api/sync';
import chunk from 'lodash/chunk';
import type { Instant } from '../domain/records';
import { RecordStore } from '../domain/store/recordStore';
import { createPendingWrite, type PendingWrite, type WriteRequest } from '../domain/writes/write';
import type { Clock } from '../server/context';
import type { ApiRequest } from '../src/api/apiClient';
import { createHttpClient } from '../src/api/httpClient';
import type { Inbox } from './inbox';

export interface ServerAddress {
  url: string;
  inbox: Inbox;
  getNow: Clock;
}

/** A write request, optionally dated in the past. */
export type DatedRequest = WriteRequest & { at?: Instant };

/** Calls the HTTP API as one signed-in user. Used by the demo, the tests and the benchmarks. */
export class StudioClient {
  constructor(
    private readonly server: Omit<ServerAddress, 'inbox'>,
    readonly token: string,
    public account: Account,
  ) {}

  static async signIn(server: ServerAddress, email: string): Promise<StudioClient> {
    const api = createHttpClient(server.url);
    await api.send({ method: 'POST', path: '/auth/email/start', body: { email } });
    const body = { email, code: server.inbox.getLatestCode(email) };
    const { token, account } = await api.send<SignInResponse>({
      method: 'POST',
      path: '/auth/email/verify',
      body,
    });
    return new StudioClient(server, token, account);
  }

  get studioId(): string {
    if (!this.account.membership) throw new Error(`${this.account.email} has no studio`);
    return this.account.membership.studioId;
  }

  /** Rejects with an ApiError, which has `status` and `code`. */
  send<T>(request: ApiRequest): Promise<T> {
    return createHttpClient(this.server.url).send({
      token: this.token,
      timeoutMs: 120_000,
      ...request,
    });
  }

  get<T>(path: string, query?: ApiRequest['query']): Promise<T> {
    return this.send({ method: 'GET', path, query });
  }

  post<T>(path: string, body: unknown = {}): Promise<T> {
    return this.send({ method: 'POST', path, body });
  }

  async createStudio(details: object): Promise<void> {
    await this.post('/studios', details);
    this.account = await this.get('/me');
  }

  createWrite({ at, ...request }: DatedRequest): PendingWrite {
    return createPendingWrite(request, randomUUID(), at ?? this.server.getNow());
  }

  async pushWrites(
    writes: readonly PendingWrite[],
    sentAt = this.server.getNow(),
  ): Promise<WriteResult[]> {
    return (await this.post<PushResponse>('/sync/writes', { sentAt, writes })).results;
  }

  /** Sends one write and returns its result, accepted or refused. */
  async tryWrite(request: DatedRequest): Promise<WriteResult | undefined> {
    return (await this.pushWrites([this.createWrite(request)]))[0];
  }

  /** Sends the writes in order and throws if any is refused. */
  async applyWrites(requests: readonly DatedRequest[]): Promise<void> {
    for (const batch of chunk(requests, MAX_BATCH_SIZE)) {
      const results = await this.pushWrites(batch.map((request) => this.createWrite(request)));
      const index = results.findIndex(({ status }) => status !== 200);
      if (index >= 0)
        throw new Error(
          `Write refused with "${results[index]?.code}": ${JSON.stringify(batch[index])}`,
        );
    }
  }

  /** Sends one write, throws if it is refused, and returns its `docId`. */
  async applyWrite(request: DatedRequest): Promise<string> {
    await this.applyWrites([request]);
    return request.docId;
  }

  async fetchSnapshot(): Promise<RecordStore> {
    return RecordStore.create((await this.get<PullResponse>('/sync')).changes);
  }
}
