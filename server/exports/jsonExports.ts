import { sql } from 'kysely';
import { COLLECTIONS, type Collection } from '../../domain/records';
import { ALL_ROWS, type Condition } from '../db/loadRecords';
import type { ExportContext } from './exportContext';
import { selectRecordJson } from './exportRepository';

const EXPORT_FORMAT_VERSION = 1;

/** Generates one JSON object that has an array of records for each filter. */
async function* generateJson(
  { readPages, studio, now }: ExportContext,
  filters: [Collection, Condition][],
): AsyncGenerator<string> {
  yield `{"version":${EXPORT_FORMAT_VERSION},"exportedAt":"${now}"`;
  for (const [collection, condition] of filters) {
    yield `,\n"${collection}":[`;
    let separator = '\n';
    for await (const rows of readPages(selectRecordJson(studio.id, collection, condition))) {
      yield separator + rows.map(({ json }) => json).join(',\n');
      separator = ',\n';
    }
    yield ']';
  }
  yield '}\n';
}

export function generateStudioJson(context: ExportContext) {
  return generateJson(
    context,
    COLLECTIONS.map((collection) => [collection, ALL_ROWS]),
  );
}

export function generateMemberJson(context: ExportContext, memberId: string) {
  const isOwn = sql`studio_id = ${context.studio.id} and member_id = ${memberId}`;
  return generateJson(context, [
    ['studios', ALL_ROWS],
    ['members', sql`id = ${memberId}`],
    [
      'sessions',
      sql`id in (
      select session_id from attendances where ${isOwn}
      union select session_id from bookings where ${isOwn})`,
    ],
    ['attendances', isOwn],
    ['bookings', isOwn],
    ['payments', isOwn],
    ['stampCards', isOwn],
    ['stampEvents', sql`stamp_card_id in (select id from stamp_cards where ${isOwn})`],
    ['reviews', isOwn],
  ]);
}
