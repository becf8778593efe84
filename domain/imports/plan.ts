import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { ImportOptions, ImportPreview, PlannedRow } from '../api/imports';
import type { RecordReader } from '../store/recordReader';
import { getTableLayout } from './columns';
import { identifyPeople, type ImportedPerson } from './people';
import { parseRows } from './rows';
import type { Table } from './table';

export interface PlannedPerson extends ImportedPerson {
  addsCards: boolean;
  addsDebt: boolean;
}

interface ImportPlan extends Omit<ImportPreview, 'sheets'> {
  people: PlannedPerson[];
}

/**
 * Opening balances are imported once. A member who has ever had a card or an imported debt keeps
 * the studio's own figures, so that importing a file again adds nothing, even after they are used.
 */
function planPerson(records: RecordReader, person: ImportedPerson): PlannedPerson {
  const { member, rows } = person;
  if (!member) return { ...person, addsCards: true, addsDebt: true };
  const isOwnExport = rows[0].reference === member.id;
  const hasImportedDebt = records
    .listBy('paymentsByMember', member.id)
    .some(
      ({ kind, method, sessionId }) => kind === 'class' && method === 'due' && sessionId === null,
    );
  const isDebtRecorded = member.dueBalance === sumBy(rows, (row) => row.owed ?? 0);
  return {
    ...person,
    addsCards: records.listBy('cardsByMember', member.id).every((card) => card.voidedAt !== null),
    addsDebt: !isOwnExport && !hasImportedDebt && !isDebtRecorded,
  };
}

function listPlannedRows({ rows, member, addsCards, addsDebt }: PlannedPerson): PlannedRow[] {
  return rows.map((row, index) => {
    const newStatus = index === 0 ? 'new' : 'additional';
    const keepsBalances = Boolean(
      (row.stampsLeft && !addsCards) || (row.owed && !addsDebt) || (row.credit && member),
    );
    return { ...row, status: member ? 'matched' : newStatus, keepsBalances };
  });
}

/** `records` must hold all members, and each member's cards and imported debts. */
export function planImport(
  records: RecordReader,
  table: Table,
  options: ImportOptions,
): ImportPlan {
  const layout = getTableLayout(table.rows, options);
  const parsed = parseRows(layout, options.dateOrder);
  const identified = identifyPeople(records, parsed.rows);
  const people = identified.people.map((person) => planPerson(records, person));
  return {
    people,
    rows: sortBy(people.flatMap(listPlannedRows), 'rowNumber'),
    problems: sortBy([...parsed.problems, ...identified.problems], 'rowNumber'),
    columns: layout.columns,
    hasHeader: layout.hasHeader,
    sheet: table.name,
  };
}
