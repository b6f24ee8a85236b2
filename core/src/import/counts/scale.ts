// Which unit a count is in. Whatever could be wrong a thousandfold is asked about or left out.
import {
  PER_MICROLITRE,
  toE9PerLitre,
  type CountUnit,
  type UnitKind,
  type WrittenCount,
} from '../../numbers';
import { PLATELET_LIMIT, PLATELET_UNIT } from '../../records';

export interface Measure extends WrittenCount {
  /** Undefined where the file names no unit. */
  kind?: UnitKind;
}

// Counts a little over the diary's limit do occur in ×10⁹/L. These do not.
const SURELY_PER_MICROLITRE = 5000;

const isRoundThousand = ({ value }: Measure): boolean => value > 0 && value % PER_MICROLITRE === 0;

function isSurelyPerMicrolitre(count: Measure): boolean {
  return count.value >= SURELY_PER_MICROLITRE || (count.value > PLATELET_LIMIT && isRoundThousand(count));
}

/** Decimals may be lakhs or ×10⁴/µL, and 1000 and over may be per µL. */
export function isPlainlyE9({ value }: Measure): boolean {
  return value < PER_MICROLITRE && Number.isInteger(value);
}

/** The unit of counts that name none, where their size leaves one choice for them all. */
export function unitBySize(counts: Measure[]): CountUnit | undefined {
  if (counts.every(isPlainlyE9)) return 'e9PerLitre';
  const allLarge = counts.every(({ value }) => value === 0 || value >= PER_MICROLITRE);
  return allLarge && counts.some(isSurelyPerMicrolitre) ? 'perMicrolitre' : undefined;
}

/** What the counts taken as ×10⁹/L show about each other. */
export interface Neighbours {
  somePerMicrolitre: boolean;
  somePlain: boolean;
}

export function neighboursAmong(counts: Measure[]): Neighbours {
  return { somePerMicrolitre: counts.some(isSurelyPerMicrolitre), somePlain: counts.some(isPlainlyE9) };
}

/** Why the count cannot be taken in this unit, as the rest of a sentence that quotes it. */
export function scaleProblem(count: Measure, unit: CountUnit, neighbours: Neighbours): string | undefined {
  const value = toE9PerLitre(count, unit);
  if (count.below && value === 0) return 'is not a possible count.';
  const overLimit = `is more than ${PLATELET_LIMIT} ${PLATELET_UNIT}.`;
  if (unit === 'perMicrolitre') {
    if (value > PLATELET_LIMIT) return overLimit;
    return count.value > 0 && count.value < PER_MICROLITRE
      ? `is too small for a count per µL. If it is in ${PLATELET_UNIT}, write that after it.`
      : undefined;
  }
  if (value > PLATELET_LIMIT) return `${overLimit} If it is per µL, write /µL after it.`;
  const mayBePerMicrolitre = neighbours.somePerMicrolitre && (isRoundThousand(count) || count.grouped);
  const mayBeDecimal = count.ifDecimal !== undefined && (isRoundThousand(count) || !neighbours.somePlain);
  return mayBePerMicrolitre || mayBeDecimal
    ? `could mean ${count.value} or ${count.value / PER_MICROLITRE} ${PLATELET_UNIT}. Add this count by hand.`
    : undefined;
}
