import assert from 'node:assert/strict';
import { ApiError } from '../../src/api/apiClient';

const FAULTS = [
  [30, 'none'],
  [3, 'lostRequest'],
  [4, 'lostResponse'],
  [1, 'repeatedRequest'],
  [2, 'lateRequest'],
  [1, 'expiredToken'],
];

/** Carries the requests of all phones, and records the order in which their writes arrive. */
export class FaultyNetwork {
  /** By write id, in order of first arrival: `{ result, delayMs }`. */
  arrivals = new Map();
  /** Requests that timed out on the phone and have yet to reach the server. */
  lateRequests = [];

  constructor(server, random, countEvent) {
    Object.assign(this, { server, random, countEvent });
  }

  async sendWithFaults(request) {
    const fault = this.random.pickWeighted(FAULTS);
    if (fault === 'none') return this.deliverRequest(request);
    this.countEvent(fault);
    if (fault === 'expiredToken') throw new ApiError(401, 'unauthorized');
    if (fault === 'lateRequest' && request.body) this.lateRequests.push([request, this.server.now]);
    if (fault === 'lostResponse' || fault === 'repeatedRequest') await this.deliverRequest(request);
    if (fault === 'repeatedRequest') return this.deliverRequest(request);
    throw new ApiError(0, 'timeout');
  }

  async deliverRequest(request, sentAt = this.server.now) {
    const response = await this.server.send(request);
    const delayMs = Date.parse(this.server.now) - Date.parse(sentAt);
    for (const result of response.results ?? []) {
      const first = this.arrivals.get(result.id);
      if (first)
        assert.deepEqual(result, first.result, `Write ${result.id} got two different results`);
      else this.arrivals.set(result.id, { result, delayMs });
    }
    return response;
  }

  async deliverLateRequests() {
    for (const [request, sentAt] of this.lateRequests.splice(0))
      await this.deliverRequest(request, sentAt);
  }
}
