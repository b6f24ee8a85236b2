// Numbers as people type them.
import { PER_MICROLITRE, readNumber, readUnit, readWrittenCount, toE9PerLitre, wholeValue } from '../numbers';
import { PLATELET_LIMIT, PLATELET_UNIT } from '../records';
import { monthNumber } from '../time';

/** A count above this is far more often a slip than real, so the form asks first. */
export const PLATELET_CONFIRM_ABOVE = 1000;

/** Undefined for blank text, and NaN for anything but a whole number, which a schema then refuses by name. */
export function typedWholeNumber(text: string): number | undefined {
  return text.trim() === '' ? undefined : wholeValue(readNumber(text));
}

/** By its number or its name. */
export function typedMonth(text: string): number | undefined {
  return monthNumber(text) ?? typedWholeNumber(text);
}

/** `25`, `<5`, or a result pasted with its unit. The value is undefined or NaN as in `typedWholeNumber`. */
export function typedCount(text: string): { value: number | undefined; below?: true } {
  const count = readWrittenCount(text);
  if (!count) return { value: typedWholeNumber(text) };
  const { unit, below } = count;
  // Half a unit, as in `25k`, is answered with the conversion.
  const kind = unit === '' ? 'e9PerLitre' : /^k$/i.test(unit) ? 'unknown' : readUnit(unit);
  let value = kind === 'e9PerLitre' ? wholeValue(count) : NaN;
  if (kind === 'perMicrolitre' && count.value % PER_MICROLITRE === 0) value = toE9PerLitre(count, kind);
  return below ? { value, below } : { value };
}

/** `25,000 per µL` for a count of 25. */
export function formatPerMicrolitre(count: number): string {
  return `${String(Math.round(count * PER_MICROLITRE)).replace(/\B(?=(\d{3})+$)/g, ',')} per µL`;
}

/** The count that `25,000`, `25.000`, `1,50,000`, `25000` or `25k` would stand for if it were per µL. */
function countIfPerMicrolitre(text: string): number | undefined {
  const count = readWrittenCount(text);
  if (!count) return undefined;
  const kind = count.unit === '' ? undefined : readUnit(count.unit);
  if (kind === 'foreign' || kind === 'unknown') return undefined;
  if (count.value >= PER_MICROLITRE) return count.value / PER_MICROLITRE;
  return kind === 'e9PerLitre' ? count.value : undefined;
}

/**
 * Why typed text cannot be taken as a platelet count, with the conversion. Nothing without a unit is converted:
 * `2,000` may mean 2 or 2000, and a guess could be wrong a thousandfold.
 */
export function plateletCountProblem(text: string, label = 'Platelet count'): string | undefined {
  const { value } = typedCount(text);
  if (value === undefined || value <= PLATELET_LIMIT) return undefined;

  const cause = Number.isNaN(value)
    ? `${label} must be a whole number in ${PLATELET_UNIT}, in digits only.`
    : `${label} can be at most ${PLATELET_LIMIT} ${PLATELET_UNIT}.`;
  const meant = countIfPerMicrolitre(text);
  const example = meant !== undefined && meant <= PLATELET_LIMIT ? meant : 25;
  return `${cause} ${formatPerMicrolitre(example)} is entered as ${Math.round(example)}.`;
}
