import { v5 as uuidV5 } from 'uuid';

// Part of the stored format: queued writes refer to ids derived from this namespace.
const ID_NAMESPACE = '7c1f4a52-9b0e-4d36-8a77-5e2d3c6b91f4';

/** Returns the same UUID for the same inputs on every phone and server. */
export function deriveId(sourceId: string, label: string): string {
  return uuidV5(`${sourceId}/${label}`, ID_NAMESPACE);
}

export function getAttendanceId(sessionId: string, memberId: string): string {
  return `${sessionId}:${memberId}`;
}
