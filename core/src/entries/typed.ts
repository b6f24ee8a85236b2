// Numbers as people type them.
import { PLATELET_LIMIT, PLATELET_UNIT } from '../records';

/** A count above this is far more often a slip than real, so the form asks first. */
export const PLATELET_CONFIRM_ABOVE = 1000;

const PER_MICROLITRE = 1000;

/** Also turns the full-width digits of East Asian keyboards into plain ones. */
function tidy(text: string): string {
  return text.normalize('NFKC').trim();
}

/** Undefined for blank text, and NaN for anything but digits, which a schema then refuses by name. */
export function typedWholeNumber(text: string): number | undefined {
  const tidied = tidy(text);
  if (tidied === '') return undefined;
  return /^\d+$/.test(tidied) ? Number(tidied) : NaN;
}

/** `25,000 per µL` for a count of 25. */
export function formatPerMicrolitre(count: number): string {
  return `${String(Math.round(count * PER_MICROLITRE)).replace(/\B(?=(\d{3})+$)/g, ',')} per µL`;
}

/** The count that `25,000`, `25.000`, `1,50,000`, `25000` or `25k` would stand for if it were per µL. */
function countIfPerMicrolitre(text: string): number | undefined {
  if (/^\d+([.,]\d)?\s*k$/i.test(text)) return parseFloat(text.replace(',', '.'));
  if (/^\d+$|^\d{1,3}([\s.,'’]\d{2,3})*[\s.,'’]\d{3}$/.test(text)) {
    return Number(text.replace(/\D/g, '')) / PER_MICROLITRE;
  }
  return undefined;
}

/**
 * Why typed text cannot be taken as a platelet count, with the conversion. Nothing is converted for the user:
 * `2,000` may mean 2 or 2000, and a guess could be wrong a thousandfold.
 */
export function plateletCountProblem(text: string, label = 'Platelet count'): string | undefined {
  const value = typedWholeNumber(text);
  if (value === undefined || value <= PLATELET_LIMIT) return undefined;

  const cause = Number.isNaN(value)
    ? `${label} must be a whole number in ${PLATELET_UNIT}, in digits only.`
    : `${label} can be at most ${PLATELET_LIMIT} ${PLATELET_UNIT}.`;
  const meant = countIfPerMicrolitre(tidy(text));
  const example = meant !== undefined && meant <= PLATELET_LIMIT ? meant : 25;
  return `${cause} ${formatPerMicrolitre(example)} is entered as ${Math.round(example)}.`;
}
