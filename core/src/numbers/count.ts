import { plainDigits, readNumber, type WrittenNumber } from './number';

export interface WrittenCount extends WrittenNumber {
  below?: true;
  /** Whatever follows the number, flags aside. */
  unit: string;
}

const LONGEST = 80;
const COUNT =
  /^(?:[LH] |[*↓↑] ?)?(<|less than|below|under)? ?([.,]?\d(?:[\d.,']| (?=\d{3}(?![\d/])| ?000))*)(.*)$/i;
// A report's marks for a result outside its range. The L of `/ L` and `per L` is a litre.
const FLAGS =
  /(\/ ?L\b|per L\b)|(?:^|[ ([])(?:LL?|HH?|C[LH]?|A|N|low|high|(?:ab)?normal|critical)(?=$|[ )\]*!])[)\]]?|[!↓↑]|\*+$/gi;

/** A result as a report prints it, such as `<5`, `27 L` or `25 x10^9/L`. */
export function readWrittenCount(text: string): WrittenCount | undefined {
  const parts = text.length <= LONGEST ? COUNT.exec(plainDigits(text)) : null;
  const number = parts && readNumber(parts[2]!);
  if (!number) return undefined;
  // Spreadsheets may write 187000 as 1.87E+05.
  const [, exponent, rest = ''] = /^(E\+0[0-6])?(.*)$/i.exec(parts[3]!)!;
  return {
    ...(exponent ? { value: Number(`${number.ifDecimal ?? number.value}${exponent}`) } : number),
    ...(parts[1] && { below: true }),
    unit: rest.replace(FLAGS, '$1').trim(),
  };
}
