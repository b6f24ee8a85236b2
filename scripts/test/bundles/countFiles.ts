// Files as Excel saves them, which need more of a phone's JavaScript engine than plain text does.
import { strToU8, zipSync } from 'fflate';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main" xmlns:r="${RELATIONSHIPS}"`;
const FIRST_OF_1980 = 29_221;

export const UNICODE_TEXT = Buffer.from(
  '\uFEFFDate\tPlatelets (×10⁹/L)\tNote\r\n2021-05-03\t<5\tCafé\r\n',
  'utf16le',
);

/** A count a day from 1 January 1980. */
export function workbookOf(length: number): Uint8Array {
  const rows = Array.from({ length }, (_, at) => {
    const row = at + 2;
    return `<row r="${row}" spans="1:2"><c r="A${row}" s="1"><v>${FIRST_OF_1980 + at}</v></c><c r="B${row}"><v>${5 + ((at * 37) % 400)}</v></c></row>`;
  });
  const headings = '<row r="1"><c r="A1" t="s"><v>0</v></c><c r="B1" t="s"><v>1</v></c></row>';
  const links = Object.entries({
    worksheet: 'worksheets/sheet1',
    styles: 'styles',
    sharedStrings: 'sharedStrings',
  }).map(
    ([type, target]) => `<Relationship Id="${type}" Type="${RELATIONSHIPS}/${type}" Target="${target}.xml"/>`,
  );
  const parts = {
    'xl/workbook.xml': `<workbook ${MAIN}><sheets><sheet name="Counts" sheetId="1" r:id="worksheet"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links.join('')}</Relationships>`,
    'xl/styles.xml': `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
    'xl/sharedStrings.xml': `<sst ${MAIN}><si><t>Date</t></si><si><t>Platelets (×10⁹/L)</t></si></sst>`,
    'xl/worksheets/sheet1.xml': `<worksheet ${MAIN}><sheetData>${headings}${rows.join('')}</sheetData></worksheet>`,
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])));
}
