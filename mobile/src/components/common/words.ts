/** A pattern for what must stay on one line. Lines may end at a dash, and anywhere in Thai, Chinese or emoji. */
export const WORD = '[^ \\t\\r\\n\\-–—\\u0E00-\\u0EFF\\u2E80-\\uFFFF]+';

/** Anything longer is an address, which fits no line at a size that can be read. */
export const LONGEST_WORD = 28;

/** May not fit a row on a small phone even at normal size, as "Phenoxymethylpenicillin" does not. */
export const LONG_WORD = /[a-z]{20}/i;

const SPACE_BEFORE_UNIT = /(\d) (?=×|(?:mg|mcg|µg|g|ml|iu|cm|min|am|pm)\b)/gi;

/** Keeps "50 mg" and "8:00 PM" on one line. */
export function joinAmounts(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT, '$1\u00A0');
}
