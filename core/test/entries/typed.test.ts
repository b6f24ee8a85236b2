import fc from 'fast-check';
import { formatPerMicrolitre, plateletCountProblem, typedCount, typedWholeNumber } from '../../src/entries';
import { parseAmount } from '../../src/dosing';
import { plainCode } from '../../src/numbers';

describe('a typed whole number', () => {
  test.each([
    ['25', 25],
    [' 25 ', 25],
    ['025', 25],
    ['２５', 25],
    ['0', 0],
    ['', undefined],
    ['  ', undefined],
  ])('%j is %s', (text, value) => expect(typedWholeNumber(text)).toBe(value));

  test.each(['2.5', '2,5', '-1', '1e3', '0x10', '2 5', 'ten', 'Infinity'])('%j is no number', (text) =>
    expect(typedWholeNumber(text)).toBeNaN(),
  );
});

test.each(['arab', 'arabext', 'deva', 'beng', 'tamldec', 'thai', 'mymr', 'khmr', 'fullwide'])(
  'every field reads %s digits',
  (numberingSystem) => {
    const write = (value) => value.toLocaleString('en', { numberingSystem, useGrouping: false });
    expect(write(25)).not.toBe('25');
    expect(typedWholeNumber(write(1234567890))).toBe(1234567890);
    expect(typedCount(`<${write(5)}`)).toEqual({ value: 5, below: true });
    expect(parseAmount(write(12.5))).toEqual({ ok: true, value: 12.5 });
    expect(plainCode(`\u200f${write(123)} – ${write(456)}`)).toBe('123456');
  },
);

describe('a typed platelet count', () => {
  test.each([
    '25 x10^9/L',
    '25×10⁹/L',
    '25 10*9/L',
    '25 x 10E9 / L',
    '25 K/uL (Low)',
    '25 L',
    '25 G/L',
    '25/nl',
    '25 10³/µL',
    '25,000/µL',
    '25 000 per mm3',
    '25.0',
  ])('%j is 25', (text) => {
    expect(typedCount(text)).toEqual({ value: 25 });
    expect(plateletCountProblem(text)).toBeUndefined();
  });

  test.each(['0', '25', ' 1500 ', '2000', ''])('%j raises no problem of its own', (text) =>
    expect(plateletCountProblem(text)).toBeUndefined(),
  );

  test.each([
    ['25,000', '25,000 per µL is entered as 25.'],
    ['2,000', '2,000 per µL is entered as 2.'],
    ['47.000', '47,000 per µL is entered as 47.'],
    ['47 000', '47,000 per µL is entered as 47.'],
    ['47\u202f000', '47,000 per µL is entered as 47.'],
    ["47'000", '47,000 per µL is entered as 47.'],
    ['1,50,000', '150,000 per µL is entered as 150.'],
    ['47k', '47,000 per µL is entered as 47.'],
    ['47,6 K', '47,600 per µL is entered as 48.'],
    ['47000', '47,000 per µL is entered as 47.'],
  ])('%j is refused with its own conversion', (text, conversion) =>
    expect(plateletCountProblem(text)).toContain(conversion),
  );

  test.each(['47.5', '>5', '1.5 lakh', '25 g/L', '25/µL', '10⁹', '-3', 'low', '99999999999999999999999'])(
    '%j is refused with an example',
    (text) =>
      expect(plateletCountProblem(text)).toMatch(/^Platelet count .* 25,000 per µL is entered as 25\.$/),
  );

  test('the cause is named', () => {
    expect(plateletCountProblem('2001')).toContain('at most 2000 ×10⁹/L');
    expect(plateletCountProblem('25k', 'Reference value')).toMatch(/^Reference value must be a whole number/);
  });

  test('no count written per µL is ever taken at face value', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 2000 }), (count) => {
        const written = formatPerMicrolitre(count).replace(' per µL', '');
        expect(written).toBe((count * 1000).toLocaleString('en-GB'));
        expect(plateletCountProblem(written)).toContain(`is entered as ${count}.`);
      }),
      { seed: 1 },
    );
  });
});
