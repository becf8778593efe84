import { randomUUID } from 'node:crypto';
import sumBy from 'lodash/sumBy';
import {
  isBlockingProblem,
  type ImportOptions,
  type ImportPreview,
  type ImportResult,
} from '../../domain/api/imports';
import { applyImport } from '../../domain/imports/applyImport';
import { planImport } from '../../domain/imports/plan';
import type { Author } from '../../domain/writes/context';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { changeStudio } from '../sync/changeStudio';
import { loadImportRecords } from './importRepository';
import { readTable } from './readTable';

export async function previewImport(
  { db }: ServerContext,
  { studioId }: Author,
  file: Buffer,
  options: ImportOptions,
): Promise<ImportPreview> {
  const { table, sheets } = await readTable(file, options.sheet);
  const { people, ...preview } = planImport(await loadImportRecords(db, studioId), table, options);
  return { ...preview, sheets };
}

/** Imports every row without a problem, in one transaction. */
export async function commitImport(
  context: ServerContext,
  author: Author,
  file: Buffer,
  options: ImportOptions,
): Promise<ImportResult> {
  const { table } = await readTable(file, options.sheet);
  return changeStudio(context, author.studioId, async ({ trx, studio, now, save }) => {
    const records = await loadImportRecords(trx, studio.id);
    const { people, problems } = planImport(records, table, options);
    const blocker = problems.find(isBlockingProblem);
    if (blocker) {
      throw new HttpError(
        422,
        blocker.code,
        `Row ${blocker.rowNumber} needs the "dateOrder" or "fields" parameter.`,
      );
    }

    const changeSet = applyImport(records, people, {
      author,
      now,
      timeZone: studio.timeZone,
      createId: randomUUID,
    });
    await save(changeSet);
    const matchedCount = people.filter(({ member }) => member).length;
    return {
      newCount: people.length - matchedCount,
      matchedCount,
      cardCount: changeSet.changes.stampCards?.length ?? 0,
      owedTotal: sumBy(changeSet.changes.payments, 'amount'),
    };
  });
}
