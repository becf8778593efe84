import pick from 'lodash/pick';
import { beforeAll, describe, expect, test } from 'vitest';
import { buildWorkbook } from '../support/buildWorkbook';
import { setUpServer } from '../support/setUpServer';
import { previewImport } from '../support/transfer';

const server = setUpServer();
let owner;
beforeAll(async () => {
  owner = await server.createOwner();
});

const EXPECTED_ROWS = [
  {
    firstName: 'Renée',
    lastName: 'D’Arcy',
    email: 'renee@example.org',
    phone: '07700 900201',
    notes: 'Sore wrist, right',
    stampsLeft: 4,
    expiresOn: '2027-05-21',
    owed: 1250,
  },
  {
    firstName: 'Ivo',
    lastName: null,
    email: null,
    phone: null,
    notes: '',
    stampsLeft: 2,
    expiresOn: null,
    owed: null,
  },
];

const CLEAN_CSV = `First name,Last name,Email,Phone,Stamps left,Expires,Owes,Notes
Renée,D’Arcy,renee@example.org,07700 900201,4,2027-05-21,12.50,"Sore wrist, right"
Ivo,,,,2,,,
`;

const WINDOWS_1252_CSV = [
  'Clients;;;;;;;',
  ';;;;;;;',
  'FORENAME; Surname ;E-Mail;Mobile;Classes remaining;Expiry date;Balance due;Comments',
  'Ren\xe9e;D\x92Arcy; Renee@Example.org ;07700 900201;4;21.05.2027;12,50 \x80;Sore wrist, right',
  ';;;;;;;',
  'Ivo;;-;;2;Never;;',
  'Total;;;;6;;12,50;',
].join('\r\n');

const PASTED_TSV = `Client\tEmail address\tTel\tVisits left\tValid until\tOwed (£)\tNotes
D’Arcy, Renée\trenee@example.org\t07700 900201\t4.0\tFri, 21st May 2027\t£12.5\tSore wrist, right
Ivo\t\t\t2`;

const WORKBOOK = buildWorkbook({
  Instructions: [['Keep this up to date']],
  List: [
    ['Spring term'],
    [],
    ['Name', 'Surname', 'Email', 'Phone', 'Stamps', 'Expiry', 'Owes', 'Notes'],
    [
      'Renée',
      'D’Arcy',
      'renee@example.org',
      '07700 900201',
      4,
      new Date('2027-05-21'),
      12.499999999999998,
      'Sore wrist, right',
    ],
    ['Ivo', null, null, null, 2],
  ],
});

test.each([
  ['a clean CSV', CLEAN_CSV],
  ['UTF-8 with a byte order mark', `\ufeff${CLEAN_CSV}`],
  ['UTF-16', Buffer.from(`\ufeff${PASTED_TSV}`, 'utf16le')],
  ['a separator line', `sep=,\n${CLEAN_CSV}`],
  ['Windows-1252 with a title, semicolons and a total', Buffer.from(WINDOWS_1252_CSV, 'latin1')],
  ['pasted rows with the surname first', PASTED_TSV],
  ['the second sheet of a workbook', WORKBOOK],
])('%s gives the same people', async (_name, content) => {
  const { rows, problems } = await previewImport(owner, content);
  expect(problems).toEqual([]);
  expect(rows.map((row) => pick(row, Object.keys(EXPECTED_ROWS[0])))).toEqual(EXPECTED_ROWS);
});

test('a second address from a contacts export joins the notes', async () => {
  const csv = `Name,Given Name,Family Name,Notes,E-mail 1 - Type,E-mail 1 - Value
Ivo Brandt,Ivo,Brandt,"Tall\nLikes the front",* Home,ivo@example.org ::: ib@example.net`;
  expect((await previewImport(owner, csv)).rows).toMatchObject([
    {
      lastName: 'Brandt',
      email: 'ivo@example.org',
      notes: 'Tall\nLikes the front\nib@example.net',
    },
  ]);
});

test('columns without headings are inferred from their values', async () => {
  const { rows } = await previewImport(
    owner,
    'Ivo Brandt\t07700 900202\tivo@example.org\nAda Voss\t07700 900203\t',
  );
  expect(rows).toMatchObject([
    { firstName: 'Ivo', phone: '07700 900202', email: 'ivo@example.org' },
    { firstName: 'Ada', lastName: 'Voss' },
  ]);
});

test('chosen fields replace the inferred ones', async () => {
  const { rows } = await previewImport(owner, 'Wer,Rest\nIvo,3', {
    fields: 'fullName,stampsLeft',
    hasHeader: true,
  });
  expect(rows).toMatchObject([{ firstName: 'Ivo', stampsLeft: 3 }]);
});

describe('dates', () => {
  test('an ambiguous date is reported with both readings', async () => {
    const { problems } = await previewImport(owner, 'Name,Stamps,Expires\nIvo,2,05/06/2027');
    expect(problems).toEqual([
      {
        rowNumber: 2,
        code: 'ambiguous_date',
        value: '05/06/2027',
        readings: { dayFirst: '2027-06-05', monthFirst: '2027-05-06' },
      },
    ]);
  });

  test('another date in the file decides the order', async () => {
    const { rows } = await previewImport(
      owner,
      'Name,Stamps,Expires\nIvo,2,05/06/27\nAda,2,5/21/27',
    );
    expect(rows.map((row) => row.expiresOn)).toEqual(['2027-05-06', '2027-05-21']);
  });

  test.each(['21-May-27', 'May 21, 2027', '2027/5/21', '20270521', '46528', '21/05/2027 00:00'])(
    '%s is 21 May 2027',
    async (text) => {
      const { rows } = await previewImport(owner, `Name;Stamps;Expires\nIvo;2;${text}`);
      expect(rows[0].expiresOn).toBe('2027-05-21');
    },
  );
});

describe('problem rows', () => {
  test.each([
    [',ivo@example.org,,,,', 'missing_name'],
    ['Ivo,ivo at example.org,,,,', 'invalid_email'],
    ['Ivo,,4.47701E+11,,,', 'invalid_phone'],
    ['Ivo,,,2.5,,', 'invalid_stamps'],
    ['Ivo,,,2,31/02/2027,', 'invalid_date'],
    ['Ivo,,,,,-8', 'invalid_amount'],
    ['Ivo,,,,,8.00 CR', 'invalid_amount'],
    ['Ivo,,,,,1.234', 'invalid_amount'],
    ['Ivo,,,,,8,50', 'extra_cells'],
    [`${'I'.repeat(61)},,,,,`, 'invalid_text'],
  ])('%s is reported as %s with its row number', async (line, code) => {
    const preview = await previewImport(owner, `Name,Email,Phone,Stamps,Expires,Owes\n\n${line}`);
    expect(preview).toMatchObject({ rows: [], problems: [{ rowNumber: 3, code }] });
  });

  test('an error cell in a workbook is not read as empty', async () => {
    const workbook = buildWorkbook({
      List: '<row r="1"><c r="A1" t="str"><v>Ivo</v></c><c r="B1" t="e"><v>#REF!</v></c></row>',
    });
    const { problems } = await previewImport(owner, workbook, { fields: 'fullName,owed' });
    expect(problems).toMatchObject([{ code: 'invalid_amount', value: '#REF!' }]);
  });
});

test.each([
  ['an empty file', () => ' \n', 'empty_file'],
  ['binary data', () => Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0, 0]), 'unreadable_file'],
  ['a truncated workbook', () => WORKBOOK.slice(0, 200), 'unreadable_file'],
  ['an unclosed quote', () => 'Name,Notes\nIvo,"tall\nAda,short', 'unclosed_quote'],
  ['20,001 rows', () => `Name\n${'Ivo\n'.repeat(20_001)}`, 'too_many_rows'],
  [
    'a workbook that unpacks to over 50 MB',
    () => buildWorkbook({ List: ' '.repeat(51 * 2 ** 20) }),
    'file_too_large',
  ],
  [
    'a workbook with a far-off cell',
    () => buildWorkbook({ List: '<row r="900000"><c r="XFD900000"><v>1</v></c></row>' }),
    'too_many_rows',
  ],
])('%s is refused', async (_name, createContent, code) => {
  await expect(previewImport(owner, createContent())).rejects.toMatchObject({ code });
});
