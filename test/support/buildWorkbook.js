import { strToU8, zipSync } from 'fflate';
import escape from 'lodash/escape';
import mapValues from 'lodash/mapValues';

const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const UNIX_EPOCH_SERIAL = 25_569;

function formatCell(value, reference) {
  if (value === null) return '';
  if (value instanceof Date)
    return `<c r="${reference}" s="1"><v>${value / 86_400_000 + UNIX_EPOCH_SERIAL}</v></c>`;
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
  return `<c r="${reference}" t="inlineStr"><is><t>${escape(value)}</t></is></c>`;
}

function formatRow(values, rowIndex) {
  const cells = values.map((value, index) =>
    formatCell(value, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
  );
  return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
}

/** Returns an xlsx file. Each value of `sheets` is an array of rows, or the XML of its rows. */
export function buildWorkbook(sheets) {
  const entries = Object.entries(sheets).map(([name, rows], index) => ({
    name,
    rows,
    id: index + 1,
  }));
  const joinEntries = (format) => entries.map(format).join('');
  const files = {
    '[Content_Types].xml':
      '<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types"></Types>',
    'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>
      ${joinEntries(({ name, id }) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`)}
    </sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">
      ${joinEntries(({ id }) => `<Relationship Id="rId${id}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet${id}.xml"/>`)}
      <Relationship Id="styles" Type="${RELATIONSHIP_NAMESPACE}/styles" Target="styles.xml"/>
    </Relationships>`,
    'xl/styles.xml': `<styleSheet xmlns="${MAIN_NAMESPACE}"><cellXfs count="2"><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  };
  for (const { rows, id } of entries) {
    const rowsXml = typeof rows === 'string' ? rows : rows.map(formatRow).join('');
    files[`xl/worksheets/sheet${id}.xml`] =
      `<worksheet xmlns="${MAIN_NAMESPACE}"><sheetData>${rowsXml}</sheetData></worksheet>`;
  }
  return zipSync(
    mapValues(files, (xml) => strToU8(xml)),
    { level: 1 },
  );
}
