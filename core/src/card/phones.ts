import { plainDigits } from '../numbers';

export interface PhoneNumber {
  written: string;
  /** A `tel:` address of digits alone, with a pause before any extension. */
  link: string;
}

const OPENING_HOURS = /\b\d\d?[.:]\d\d ?- ?\d\d?[.:]\d\d\b|\b24\/7\b/g;
const NUMBER =
  /(\(?\+?\d+(?:[ ()./-]{1,3}\d+(?![\d:]| ?(?:[ap]m|h|hrs?|hours)\b))*)(?:[ ,(]*(?:extension|ext|x)\.? ?(\d+))?/gi;
const SHORTEST_NUMBER = 6;

const digitsOf = (text: string): string => text.replace(/\D/g, '');

/** A slash stands between two numbers, or after a German area code. */
function splitAtSlashes(text: string): string {
  return text.replace(/([\d ().+-]+)\//g, (whole, before: string) =>
    digitsOf(before).length > SHORTEST_NUMBER ? `${before};` : whole,
  );
}

/** The numbers in a phone field, which may also hold words, hours or an extension. */
export function phoneNumbersIn(typed: string): PhoneNumber[] {
  const text = splitAtSlashes(
    plainDigits(typed)
      .replace(/[\u2010-\u2015]/g, '-')
      .replace(OPENING_HOURS, ';'),
  );
  return [...text.matchAll(NUMBER)].flatMap(([, written = '', extension]) => {
    // A short number, such as 111, counts only alone. Among words it is a ward or a bleep.
    if (digitsOf(written).length < (written === text ? 3 : SHORTEST_NUMBER)) return [];
    const dialled = written.includes('+') ? `+${digitsOf(written.replace('(0)', ''))}` : digitsOf(written);
    return { written, link: `tel:${dialled}${extension ? `,${extension}` : ''}` };
  });
}
