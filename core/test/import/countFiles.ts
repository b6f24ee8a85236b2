import { strToU8, zipSync } from 'fflate';
import { escape } from 'html-escaper';
import { readCounts } from '../../src';
import { formatCount } from '../../src/records';

/** A reading, with each count as `2024-02-13 08:30 <5`. */
export async function read(input, answers?) {
  const reading = await readCounts(input, answers, { today: '2026-06-15' });
  return {
    ...reading,
    lines: reading.counts.map((count) =>
      [count.date, count.time, formatCount(count)].filter(Boolean).join(' '),
    ),
    values: reading.counts.map(({ value }) => value),
    skippedRows: reading.skipped.map(({ row }) => row),
  };
}

function cellXml(cell, address) {
  if (typeof cell === 'string') return `<c r="${address}" t="inlineStr"><is><t>${escape(cell)}</t></is></c>`;
  return `<c r="${address}"${cell.serial ? ' s="1"' : ''}><v>${cell.serial ?? cell}</v></c>`;
}

function rowXml(cells, index) {
  const xml = cells.map((cell, place) => cellXml(cell, `${'ABCDEFGH'[place]}${index + 1}`));
  return `<row r="${index + 1}">${xml.join('')}</row>`;
}

/** Each sheet is its rows, or their XML. A cell `{ serial }` is formatted as a date. */
export function workbook(sheets, properties = '') {
  const names = Object.keys(sheets);
  const each = (write) => names.map(write).join('');
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${type}"><workbookPr ${properties}/><sheets>${each((name, id) => `<sheet name="${name}" sheetId="${id + 1}" r:id="r${id}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="s" Type="${type}/styles" Target="styles.xml"/>${each((_, id) => `<Relationship Id="r${id}" Type="${type}/worksheet" Target="worksheets/sheet${id}.xml"/>`)}</Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
  };
  names.forEach((name, id) => {
    const rows = typeof sheets[name] === 'string' ? sheets[name] : sheets[name].map(rowXml).join('');
    parts[`xl/worksheets/sheet${id}.xml`] = `<worksheet><sheetData>${rows}</sheetData></worksheet>`;
  });
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])), {
    level: 1,
    mtime: '2026-01-01',
  });
}
