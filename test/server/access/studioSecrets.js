import snakeCase from 'lodash/snakeCase';
import { COLLECTIONS } from '../../../domain/records';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const RECORD_TABLES = COLLECTIONS.map(snakeCase);

/** Returns the JSON of the studio's records in `dump`, without those of `excludedTable`. */
export function selectRecords(dump, { studioId }, excludedTable) {
  return dump
    .filter(({ tableName }) => RECORD_TABLES.includes(tableName) && tableName !== excludedTable)
    .map(({ json }) => json)
    .filter((json) => json.includes(studioId));
}

function listStaffClients({ owner, assistant, removedAssistant }) {
  return [owner, assistant, removedAssistant];
}

/** Lists what no public response and no log line may contain. */
export function listPersonalValues(studio) {
  const staffValues = listStaffClients(studio).flatMap(({ token, account }) => [
    token,
    account.email,
  ]);
  return [...staffValues, studio.lastName, studio.clientEmail, studio.invitedEmail];
}

/** Lists the values that no authenticated route may return to a caller outside the studio. */
export function listStudioValues(dump, studio) {
  const ids = selectRecords(dump, studio).join().match(UUID_PATTERN);
  return [...new Set(ids), ...listPersonalValues(studio), studio.name, studio.title];
}

/** Lists what the studio's assistant may not read. */
export function listOwnerOnlyValues(studio, { isProfileHistory = false } = {}) {
  const addresses = [studio.owner, studio.removedAssistant].map(({ account }) => account.email);
  const paymentIds = isProfileHistory ? [] : [studio.saleId, studio.settlementId];
  return [...addresses, studio.invitedEmail, studio.reviewId, ...paymentIds];
}

export function findValues(text, values) {
  return values.filter((value) => text.includes(value));
}
