export interface TableRow {
  rowNumber: number;
  cells: string[];
}

export interface Table {
  name: string;
  /** Only the rows that are not empty. */
  rows: TableRow[];
}

/** Trims a cell and removes the markers that make a spreadsheet treat it as text. */
export function cleanCell(text: string): string {
  return text
    .replace(/[\u200b\u202a-\u202e\ufeff]/g, '')
    .replace(/\r\n?/g, '\n')
    .replace(/\u00a0/g, ' ')
    .normalize('NFC')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[=+\-@\d])/, '');
}
