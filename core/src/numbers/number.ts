// The one reader of numbers, for every field and every imported cell.

// Each script's digits follow its zero: Arabic, Persian, N'Ko, the ten of India and Sri Lanka, Thai, Lao,
// Tibetan, Burmese, Shan, Khmer, Mongolian, Ol Chiki and Meetei.
const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6, 0xe50, 0xed0,
  0xf20, 0x1040, 0x1090, 0x17e0, 0x1810, 0x1c50, 0xabf0,
];
const SEPARATORS: Record<string, string> = { '٫': '.', '。': '.', '،': ',', '、': ',', '٬': "'", '’': "'" };
const INVISIBLE = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/;
const FULL_WIDTH_SHIFT = 0xfee0;

// Not `normalize('NFKC')`, which would also make 109 of 10⁹.
function plainCharacter(character: string): string {
  const code = character.charCodeAt(0);
  if (code >= 0xff01 && code <= 0xff5e) return String.fromCharCode(code - FULL_WIDTH_SHIFT);
  const zero = ZEROS.find((each) => code >= each && code <= each + 9);
  if (zero) return String(code - zero);
  if (INVISIBLE.test(character)) return '';
  return /\s/.test(character) ? ' ' : (SEPARATORS[character] ?? character);
}

/** Trimmed, with any keyboard's digits, separators and spaces as ASCII. */
export function plainDigits(text: string): string {
  return text.replace(/[^ -~]/g, plainCharacter).trim();
}

/** An emailed code, without the spaces or dashes that group it. */
export function plainCode(text: string): string {
  return plainDigits(text).replace(/[ \u2010-\u2015-]/g, '');
}

export interface WrittenNumber {
  value: number;
  /** Written with thousands separators. */
  grouped?: true;
  /** The other reading of `1,000` or `1.000`: each is a thousand in one country and one in another. */
  ifDecimal?: number;
}

const DECIMAL = /^(\d+([.,]\d*)?|[.,]\d+)$/;
// Groups of two are India's: 1,50,000.
const GROUPED = /^([1-9]\d{0,2}([ .,'])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;

export function readNumber(text: string): WrittenNumber | undefined {
  const plain = plainDigits(text);
  const decimal = DECIMAL.test(plain) ? Number(plain.replace(',', '.')) : undefined;
  const groups = GROUPED.exec(plain);
  if (!groups) return decimal === undefined ? undefined : { value: decimal };
  const value = Number(`${groups[1]!.replace(/\D/g, '')}.${groups[3] ?? 0}`);
  return { value, grouped: true, ifDecimal: decimal };
}

/** NaN unless it is plainly a whole number. */
export function wholeValue(number: WrittenNumber | undefined): number {
  return number && !number.grouped && Number.isInteger(number.value) ? number.value : NaN;
}

/** Text that `readNumber` reads back as this number and no other. */
export function writeNumber(value: number): string {
  const text = String(value);
  return Number.isInteger(value) || !readNumber(text)?.grouped ? text : `${text}0`;
}
