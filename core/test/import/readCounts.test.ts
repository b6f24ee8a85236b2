import { read } from './countFiles';

/** A file with these counts on consecutive days. */
const column = (heading, ...counts) =>
  [`Date\t${heading}`, ...counts.map((count, index) => `2024-02-1${index}\t${count}`)].join('\n');
const dated = (...dates) => ['Date\tPlatelets', ...dates.map((date) => `${date}\t41`)].join('\n');

describe('units', () => {
  test.each([
    'Platelets (×10⁹/L)',
    'PLT x10^9/L',
    'Platelets (10³/µL)',
    'Platelet count [K/μL]',
    'Plaquettes (G/L)',
    'Thrombozyten /nL',
    'Platelets, thou/cu mm',
    'platelets_10e9_per_l',
    'Platelets (x1000/mm3)',
    'Platelets (x10^9/L) (normal 150-400)',
    'Platelets (×10?/L)',
    'Result (10*3/uL)',
  ])('%s is ×10⁹/L', async (heading) =>
    expect((await read(column(heading, 1000, 1200))).values).toEqual([1000, 1200]),
  );

  test.each([
    'Platelets (/µL)',
    'Platelets per mm³',
    'PLT (cells/cumm)',
    'Platelets/mcL',
    'Count per microliter',
  ])('%s is a thousand times that', async (heading) =>
    expect((await read(column(heading, 1000, '2.000', '1,50,000', '47 600', '<4,200'))).values).toEqual([
      1, 2, 150, 48, 5,
    ]),
  );

  test.each(['lakh/cumm', 'in lakhs', '×10⁴/µL', '万/μL', '10^6/uL', '10^12/L', 'g/dL'])(
    '%s is not converted, whatever the answer',
    async (unit) => {
      for (const file of [
        column(`Platelets (${unit})`, 2),
        column('Platelets', `2 ${unit}`),
        column('Platelets\tEnhet', `2\t${unit}`),
        `Platelets (${unit})\n${column('Count', 2)}`,
        `Date\tPlatelets\n\t${unit}\n2024-02-13\t2`,
        `Test\t2024-02-13\tUnits\nPlatelets\t2\t${unit}`,
      ]) {
        expect(await read(file, { unit: 'e9PerLitre' })).toMatchObject({
          counts: [],
          skipped: [{ message: expect.stringContaining('is not known') }],
        });
      }
    },
  );

  test.each([
    column('Platelets (g/L)', 41),
    column('Platelets (mil/mm3)', 41),
    column('Platelets', 1.5, 2),
    column('Platelets', 45, 2000),
    column('Platelets', 45, 45000),
    column('Platelets', 1200, 2100),
    column('Platelets', '1,000'),
    column('Platelets\tUnit', '9000\t/µL', '500\t'),
    'Date\tPlatelets\n\tblorps\n2024-02-13\t2',
  ])('%j leaves the unit open', async (file) =>
    expect(await read(file)).toMatchObject({ questions: ['unit'], counts: [] }),
  );

  test.each([
    [column('Platelets (x10^9/L)', 45, 45000, 1000), [45], [3, 4]],
    [column('Platelets (x10^9/L)', 45, '1,000', '1.000', '1,024', 2001), [45, 1024], [3, 4, 6]],
    [column('Platelets (x10^9/L)', '1.500'), [], [2]],
    [column('Platelets (/µL)', 45000, 45, 0, '1.87E+05'), [45, 0, 187], [3]],
    [column('Platelets\tUnit', '45\tK/uL', '2000\t/mm3', '3\tblorps', '25k\t/µL'), [45, 2, 25], [4]],
    [column('Platelets', '27 (L)', '>1000', '-3', '150-400', '45 52', '<0', ''), [27], [3, 4, 5, 6, 7, 8]],
    [column('Hb\tUnit\tPlatelets\tUnit', '130\tG/L\t2000\t/µL'), [2], []],
    [column('Platelets (/uL)\tUnit', '1000\tK/uL', '2000\t/mm3'), [2], [2]],
    [column('Platelets (K/uL)\tDose\tUnit', '40\t\tmg'), [40], []],
    ['2024-02-13,1000 /µL', [1], []],
    ['Date,Platelets,Note\n2024-02-13,1,200\n2024-02-14,41,', [41], [2]],
  ])('%j keeps only what is sure', async (file, values, skippedRows) =>
    expect(await read(file)).toMatchObject({ values, skippedRows, questions: [] }),
  );

  test('an answer never overrides what the file states', async () => {
    const file = 'Date,Platelets (K/uL)\n13/02/2024,1500\n03/04/2024,41';
    expect((await read(file, { unit: 'perMicrolitre', dateOrder: 'monthFirst' })).lines).toEqual([
      '2024-02-13 1500',
      '2024-04-03 41',
    ]);
  });

  test('each question has a row that shows what its answers mean', async () => {
    expect((await read('Date,Count\n01/01/2024,41\n03/04/2024,<2000')).examples).toMatchObject({
      dateOrder: { row: 3, date: '03/04/2024', dayFirst: '2024-04-03', monthFirst: '2024-03-04' },
      unit: { row: 3, count: '<2000', e9PerLitre: '<2000', perMicrolitre: '<2' },
    });
  });
});

describe('dates', () => {
  test.each([
    '13/2/24',
    '2/13/2024',
    '13-Feb-24',
    'Tuesday, February 13th, 2024',
    '13. Februar 2024',
    '13 de febrero de 2024',
    '2024/2/13',
    '2024年2月13日',
    '20240213',
    '١٣/٠٢/٢٠٢٤',
    '2024-02-13 00:00:00',
  ])('%s', async (date) => expect((await read(dated(date))).lines).toEqual(['2024-02-13 41']));

  test.each([
    '2024-02-13T16:10:00+01:00',
    '2024-02-13T16:10:00.000Z',
    'Feb 13, 2024 at 4:10 p.m.',
    '2/13/24 4:10\u202fPM EST',
    '13.02.2024, 16:10 Uhr',
  ])('%s has a time', async (date) =>
    expect((await read(dated(date))).lines).toEqual(['2024-02-13 16:10 41']),
  );

  test.each([
    [['2026-06-16'], 'future'],
    [['13/02/31'], 'future'],
    [['2023-02-29'], 'not a date'],
    [['May 2021'], 'not a date'],
    [['45335'], 'Format the column'],
    [['24-02-13', '24-03-19'], 'four digits'],
  ])('%j is left out', async (dates, reason) => {
    const { counts, skipped } = await read(dated(...dates));
    expect(counts).toEqual([]);
    expect(skipped[0].message).toContain(reason);
  });

  test('a two-digit year can be of the last century', async () =>
    expect((await read(dated('13/02/98'))).lines).toEqual(['1998-02-13 41']));

  test('dates that disagree on the order are asked about', async () => {
    const file = dated('13/02/2024', '02/14/2024', '03/04/2024');
    expect((await read(file)).questions).toEqual(['dateOrder']);
    expect(await read(file, { dateOrder: 'dayFirst' })).toMatchObject({
      lines: ['2024-02-13 41', '2024-04-03 41'],
      skippedRows: [3],
    });
  });
});

describe('layouts', () => {
  test.each([
    '2024-02-13\t41\n2024-02-27\t<5\n',
    '2024-02-13, 41\n2024-02-27, <5',
    '13.02.2024;41,0\n27.02.2024;<5\n',
    'My counts\n13 Feb 2024: 41 - after a cold\nFeb 27, 2024 <5',
    'Date,Component,Your Value\n2/13/2024,Platelets,41 K/uL\n2/27/2024,Platelets,<5 K/uL',
    'Date Platelets\n2024-02-13 41,000\n2024-02-27 <5,000',
    'My counts\n\nDatum;Thrombozyten\n13.02.2024;41\n27.02.2024;<5\n',
    'My counts\nDate\tPlatelets\nFeb 13, 2024\t41,000\nFeb 27, 2024\t<5,000\n',
    'Feb 13, 2024\t41,000\nFeb 27, 2024\t<5,000\n',
    'Date,Platelets\n2024-02-13,41\nunknown,clumped,bad day\nDate,Platelets\n2024-02-27,<5',
    'Date,Platelets (K/uL)\n2024-02-13,41\n\nPlatelets (/uL),Date\n<5000,2024-02-27',
    'Date of birth,1980-01-02\nDOB,Reported,Collected,PLT\n1980-01-02,2024-02-15,2024-02-13,41\n1980-01-02,2024-02-28,2024-02-27,<5',
    'Date,Mean platelet volume,Plateletcrit,Immature platelets,Platelet ref low,Platelets\n2024-02-13,11,1,9,150,41\n2024-02-27,11,1,9,150,<5',
    'Test,Date,Value\nPlatelets [#/volume] in Blood,2024-02-13,41\nPlatelets,soon,3\nImmature Platelet Fraction,2024-02-13,9\nPLT,2024-02-27,<5',
    '2024-02-13\tHb\t13\tg/dL\n2024-02-13\tPlatelets\t41\tK/uL\n2024-02-27\tPlatelets\t<5000\t/uL',
    'Test,Units,Range,13/02/2024,27/02/2024\nMPV,fL,7-11,11,12\nPlatelets,K/uL,150-400,41 L,<5\nNote,,,bad day,',
  ])('%j', async (file) => expect((await read(file)).lines).toEqual(['2024-02-13 41', '2024-02-27 <5']));

  test.each([
    'Date,Hb\n2024-02-13,130',
    'Date,Mean platelet volume\n2024-02-13,11',
    'Date,Kind,Value\n2024-02-13,Hb,130',
    'Date,Platelets (EDTA),Platelets (citrate)\n2024-02-13,12,41',
    '2024-02-13,130,41',
    '2024-02-13,Hb,130',
  ])('%j needs its columns chosen', async (file) =>
    expect(await read(file)).toMatchObject({ questions: ['columns'], counts: [] }),
  );

  test.each(['Date,Platelets,Note\n2024-02-13,41,after a cold, tired', '2024-02-13 41 after a cold, tired'])(
    '%j keeps its whole note',
    async (file) =>
      expect((await read(file)).counts).toEqual([
        { date: '2024-02-13', value: 41, note: 'after a cold, tired' },
      ]),
  );

  test('chosen columns are read', async () => {
    const file = 'Päivä,Hb,Trom\n2024-02-13,130,41';
    expect((await read(file)).columns[2]).toEqual({ heading: 'Trom', example: '41' });
    const columns = { date: 0, count: 2 };
    expect((await read(file, { columns })).questions).toEqual(['unit']);
    expect((await read(file, { columns, unit: 'e9PerLitre' })).lines).toEqual(['2024-02-13 41']);
  });
});
