/** A pattern for what must stay on one line. Lines may end at a dash or a slash, and anywhere in Thai, Chinese or emoji. */
export const WORD = '[^ \\t\\n\\-–—/\\u0E00-\\u0EFF\\u2E80-\\uFFFF]+';

const SPACE_BEFORE_UNIT = /(\d) (?=×|(?:mg|mcg|µg|g|ml|iu|am|pm)\b)/gi;

/** Keeps "50 mg" and "8:00 PM" on one line. */
export function joinAmounts(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT, '$1\u00A0');
}
