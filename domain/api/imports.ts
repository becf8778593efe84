import { z } from 'zod';
import type { LocalDate, Money } from '../records';

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 20_000;
export const MAX_IMPORT_COLUMNS = 200;

export const IMPORT_FIELDS = [
  'fullName',
  'firstName',
  'lastName',
  'email',
  'phone',
  'notes',
  'stampsLeft',
  'expiresOn',
  'owed',
  'credit',
  'archived',
  'reference',
  'ignored',
] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The query of both import routes. Each option overrides what is inferred from the file. */
export const importOptionsSchema = z.object({
  /** The field of each column, comma-separated. */
  fields: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(z.enum(IMPORT_FIELDS)).max(MAX_IMPORT_COLUMNS))
    .optional(),
  hasHeader: z.stringbool().optional(),
  dateOrder: z.enum(['dayFirst', 'monthFirst']).optional(),
  sheet: z.string().max(100).optional(),
});

export type ImportOptions = z.output<typeof importOptionsSchema>;
export type DateOrder = NonNullable<ImportOptions['dateOrder']>;

export interface ImportRow {
  /** 1-based, as a spreadsheet shows it. */
  rowNumber: number;
  firstName: string;
  lastName: string | null;
  email: string | null;
  phone: string | null;
  notes: string;
  stampsLeft: number | null;
  /** The last day on which the card is valid. */
  expiresOn: LocalDate | null;
  owed: Money | null;
  credit: Money | null;
  archived: boolean;
  /** The person's id in the system that made the file. */
  reference: string | null;
}

export interface PlannedRow extends ImportRow {
  /** "additional" is a further card or debt of the person in an earlier row. */
  status: 'new' | 'matched' | 'additional';
  /** The row's stamps or money are not added, because the matched member already has them. */
  keepsBalances: boolean;
}

export type ImportProblemCode =
  | 'no_name_column'
  | 'missing_name'
  | 'invalid_text'
  | 'invalid_email'
  | 'invalid_phone'
  | 'invalid_stamps'
  | 'invalid_amount'
  | 'invalid_date'
  | 'ambiguous_date'
  | 'extra_cells'
  | 'duplicate_row'
  | 'repeated_name'
  | 'ambiguous_member';

export interface ImportProblem {
  rowNumber: number;
  code: ImportProblemCode;
  value?: string;
  otherRowNumber?: number;
  readings?: Record<DateOrder, LocalDate>;
}

/** Whether the problem needs an option before anything is imported. Others exclude their row. */
export function isBlockingProblem({ code }: ImportProblem): boolean {
  return code === 'ambiguous_date' || code === 'no_name_column';
}

export interface ImportColumn {
  heading: string;
  /** The column's first value. */
  example: string;
  field: ImportField;
}

export interface ImportPreview {
  rows: PlannedRow[];
  problems: ImportProblem[];
  columns: ImportColumn[];
  hasHeader: boolean;
  /** The sheet that was read and all sheets of the workbook. A text file has one unnamed sheet. */
  sheet: string;
  sheets: string[];
}

export interface ImportResult {
  newCount: number;
  matchedCount: number;
  cardCount: number;
  owedTotal: Money;
}
