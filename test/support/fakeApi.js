import { getCacheWindow } from '../../domain/api/sync';
import { filterReadableChanges, filterReadableRecords } from '../../domain/permissions';
import { COLLECTIONS } from '../../domain/records';
import { RecordDraft } from '../../domain/store/recordDraft';
import { ApiError } from '../../src/api/apiClient';
import { MemoryStudio } from './memoryStudio';

/** An in-memory ApiClient for one studio. It can delay, fail, or answer 401 or 409. */
export class FakeApi {
  delayMs = 0;
  /** Thrown for every request while it is set. */
  error = null;
  /** Refuses every write with status 409 and this code while it is set. */
  refusalCode = null;
  requests = [];
  /** Handlers by "METHOD /path". A test adds the routes that its screen calls. */
  routes = {
    'GET /me': ({ token }) => this.getCredentials(token).account,
    'GET /sync': ({ query }, author) => this.pullChanges(query?.since, author),
    'POST /sync/writes': ({ body }, author) => ({ results: this.pushWrites(body, author) }),
    'POST /auth/sign-out': () => null,
  };

  constructor(studio = new MemoryStudio()) {
    this.studio = studio;
  }

  /** The token of a fake account is its role. */
  getCredentials(role) {
    const { userId, studioId } = this.studio[role];
    return {
      token: role,
      account: { userId, email: `${role}@example.org`, membership: { studioId, role } },
    };
  }

  disconnect() {
    this.error = new ApiError(0, 'unreachable');
  }

  expireTokens() {
    this.error = new ApiError(401, 'unauthorized');
  }

  async send(request) {
    this.requests.push(request);
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.error) throw this.error;
    const handleRequest = this.routes[`${request.method} ${request.path.split('?')[0]}`];
    if (!handleRequest) throw new ApiError(404, 'not_found');
    return JSON.parse(JSON.stringify(await handleRequest(request, this.studio[request.token])));
  }

  listRecords() {
    return Object.fromEntries(COLLECTIONS.map((name) => [name, this.studio.records.list(name)]));
  }

  pushWrites({ writes, sentAt }, author) {
    if (this.refusalCode)
      return writes.map(({ id }) => ({ id, status: 409, code: this.refusalCode }));
    return this.studio.pushWrites(writes, author, sentAt);
  }

  pullChanges(since, author) {
    const { records, changeSets } = this.studio;
    const page = { cursor: String(changeSets.length), more: false, snapshot: since === undefined };
    if (page.snapshot) {
      const window = getCacheWindow(this.studio.getNow(), records.list('studios')[0].timeZone);
      return {
        ...page,
        window,
        changes: filterReadableRecords(author, this.listRecords()),
        deleted: {},
      };
    }
    const draft = new RecordDraft(records);
    for (const changeSet of changeSets.slice(Number(since))) draft.addChanges(changeSet);
    return { ...page, ...filterReadableChanges(author, draft.toChangeSet()) };
  }
}
