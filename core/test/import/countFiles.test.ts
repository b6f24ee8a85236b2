import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import Papa from 'papaparse';
import { recordRows } from '../../src/export/rows';
import { toCsv } from '../../src/export/sheet';
import { MOST_FILE_BYTES, readCounts, UnreadableFileError } from '../../src/import';
import { addDays, isDay } from '../../src/time';
import { read, workbook } from './countFiles';
import expected from './samples/expected.json';

const sample = (name) => readFileSync(`${__dirname}/samples/${name}`);

test.each(Object.entries<any>(expected))(
  '%s',
  async (name, { questions = [], answers, counts, skippedRows = [] }) => {
    expect((await read(sample(name))).questions).toEqual(questions);
    expect(await read(sample(name), answers)).toMatchObject({ lines: counts, skippedRows });
  },
);

test('the encodings that Excel saves give one result', async () => {
  const text = 'Date;Platelets (/µL);Note\r\n2024-02-13;2000;Café\r\n';
  const utf16 = () => Buffer.from(`\ufeff${text}`, 'utf16le');
  for (const bytes of [Buffer.from(text), Buffer.from(text, 'latin1'), utf16(), utf16().swap16()])
    expect((await read(bytes)).counts).toEqual([{ date: '2024-02-13', value: 2, note: 'Café' }]);
});

test("the app's own CSV gives its counts and passes over its other records", async () => {
  const csv = toCsv([
    recordRows(
      'wellbeing',
      [{ date: '2024-02-12', occurredAt: '2024-02-12T10:00:00Z', fatigue: 3, mood: 2, note: 'Platelets' }],
      [],
    ),
    recordRows('doses', [], []),
    recordRows(
      'platelets',
      [
        { takenAt: '2024-02-13T00:00:00+08:45', value: 1000, source: 'lab', note: '=a "b",\nc' },
        { takenAt: '2024-02-14', value: 5, below: true, source: 'lab' },
      ],
      [],
    ),
  ]);
  const { counts, skipped } = await read(Buffer.from(csv));
  expect(skipped).toEqual([]);
  expect(counts).toEqual([
    { date: '2024-02-13', time: '00:00', offset: '+08:45', value: 1000, note: '=a "b",\nc' },
    { date: '2024-02-14', value: 5, below: true },
  ]);
});

describe('workbooks', () => {
  test.each([
    ['', 45335],
    ['date1904="1"', 43873],
    ['date1904="true"', 43873],
  ])('dates and times with %j', async (properties, serial) => {
    const rows = [
      ['Date', 'Time', 'PLT'],
      [{ serial }, { serial: 0.354166666666 }, 41],
      [{ serial: serial + 0.673611111 }, '', 18],
    ];
    expect((await read(workbook({ rows }, properties))).lines).toEqual([
      '2024-02-13 08:30 41',
      '2024-02-13 16:10 18',
    ]);
  });

  test('each sheet has its own unit, and one of other tests is named as left out', async () => {
    const file = workbook({
      About: [['My results']],
      Old: [
        ['Date', 'Platelets (/µL)'],
        ['2023-01-02', 2000],
      ],
      Iron: [
        ['Date', 'Result'],
        ['2023-01-02', 30],
      ],
      New: [
        ['Date', 'Platelets (G/L)'],
        ['2024-01-02', 1.234],
      ],
    });
    expect(await read(file)).toMatchObject({
      values: [2, 1],
      skipped: [{ row: 2, message: expect.stringContaining('Sheet “Iron”') }],
    });
  });

  test('10,000 rows are read with progress', async () => {
    const rows = Array.from({ length: 10_000 }, (_, index) => [{ serial: 35_000 + index }, index % 400]);
    const shares = [];
    const { counts } = await readCounts(
      workbook({ rows }),
      {},
      { onProgress: (share) => void shares.push(share) },
    );
    expect(counts).toHaveLength(10_000);
    expect(shares.length).toBeGreaterThan(5);
    expect(shares).toEqual([0, ...shares.slice(1, -1).sort(), 1]);
  });

  test('one that inflates is refused, also when it understates its size', async () => {
    const file = Buffer.from(workbook({ rows: ' '.repeat(31_000_000) }));
    await expect(read(file)).rejects.toThrow('30 MB once unpacked');
    file.writeUInt32LE(100, file.indexOf('xl/worksheets/sheet0.xml') - 8);
    await expect(read(file)).rejects.toThrow('30 MB once unpacked');
  });
});

test.each([
  ['larger than 10 MB', new Uint8Array(MOST_FILE_BYTES + 1)],
  ['more than 100,000 rows', 'a,b\n'.repeat(100_002)],
  ['5 million cells', workbook({ rows: '<row r="90000"><c r="XFD90000"><v>1</v></c></row>' })],
  ['damaged', sample('workbook.xlsx').subarray(0, 1200)],
  ['not a CSV', '%PDF-1.7'],
  ['empty', ' \n'],
  ['Row 2 has a stray quotation mark', 'Date,PLT,Note\n2024-02-13,41,"a\n2024-02-14,18,b'],
])('a file is refused as: %s', (cause, file) => expect(read(file)).rejects.toThrow(cause));

describe('generated files', () => {
  const LOCALES = ['en-US', 'en-GB', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'sv-SE', 'ar-EG'];
  const result = fc.record({
    day: fc.nat(3000),
    value: fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 2000 })),
    below: fc.boolean(),
  });

  test('every row is read rightly or listed, given true answers to what is asked', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(result, { minLength: 1, maxLength: 5 }),
        fc.record({
          locale: fc.constantFrom(...LOCALES),
          delimiter: fc.constantFrom(',', ';', '\t'),
          scale: fc.constantFrom(1, 1000),
          useGrouping: fc.boolean(),
          unitIn: fc.constantFrom('heading', 'cell', 'column', 'none'),
          hasHeadings: fc.boolean(),
        }),
        async (results, { locale, delimiter, scale, useGrouping, unitIn, hasHeadings }) => {
          const unit = (place) => (place !== unitIn ? '' : scale === 1 ? ' ×10⁹/L' : ' /µL');
          const counts = results.map(({ day, value, below }) => ({
            date: addDays('2015-01-01', day),
            value,
            ...(below && { below }),
          }));
          const rows = counts.map(({ date, value, below }) => [
            new Date(date).toLocaleDateString(locale, { timeZone: 'UTC' }),
            (below ? '<' : '') + (value * scale).toLocaleString(locale, { useGrouping }) + unit('cell'),
            unit('column'),
          ]);
          const headings = hasHeadings ? [['Date', `Platelets${unit('heading')}`, 'Unit']] : [];
          const file = Papa.unparse([...headings, ...rows], { delimiter });
          const truth = {
            dateOrder: locale === 'en-US' ? 'monthFirst' : 'dayFirst',
            unit: scale === 1 ? 'e9PerLitre' : 'perMicrolitre',
          };
          const { questions } = await read(file);
          const reading = await read(file, Object.fromEntries(questions.map((name) => [name, truth[name]])));
          const isListed = (index) => reading.skippedRows.includes(index + 1 + headings.length);
          expect(reading.counts).toEqual(counts.filter((_, index) => !isListed(index)));
          for (const { message } of reading.skipped) expect(message).toContain('could mean');
        },
      ),
      { seed: 14, numRuns: 300 },
    ));

  test('a damaged sample gives valid counts or a refusal', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...Object.keys(expected)),
        fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1 }),
        async (name, changes) => {
          const bytes = sample(name);
          for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
          const reading = await read(bytes, { dateOrder: 'dayFirst' }).catch((error) =>
            expect(error).toBeInstanceOf(UnreadableFileError),
          );
          for (const { date, value } of reading?.counts ?? [])
            expect(isDay(date) && Number.isInteger(value) && value >= 0 && value <= 2000).toBe(true);
        },
      ),
      { seed: 14, numRuns: 300 },
    ));
});
