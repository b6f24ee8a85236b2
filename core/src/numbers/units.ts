// The units of a platelet count, as laboratories spell them.

export type CountUnit = 'e9PerLitre' | 'perMicrolitre';

/** `foreign` is certainly neither of the two, such as lakhs or fL. `unknown` might be either. */
export type UnitKind = CountUnit | 'foreign' | 'unknown';

/** 1 ×10⁹/L is this many per µL. */
export const PER_MICROLITRE = 1000;

// Windows-1252 has no ⁹ or Greek μ, so Excel saves each as a question mark.
const MICROLITRE = '(?:[uμ?]l|mcl|microl(?:it(?:re|er))?|mm3|c(?:u|ubic)?mm)';
const LITRE = 'l(?:it(?:re|er))?';
const THOUSAND = "(?:10e?3|e3|1[,']?000s?|k|th|thou|thous|thousands?|tsd)";
const BILLION = '(?:10e?9|1?e9|giga|gpt|bil|billions?)';
const E9_PER_LITRE = RegExp(
  `^(?:${BILLION}(?:/${LITRE})?|10\\?/l|${THOUSAND}(?:/?${MICROLITRE})?|1?/?n(?:l|ano${LITRE}))$`,
);
const EACH_MICROLITRE = RegExp(`^(?:1?/?${MICROLITRE}|10e?6/l)$`);
const FOREIGN = /lakh|^lacs?\b|inlacs?|万|million|(?:^|x)10e?(?:[24-8]|12)\b|%|^fl$|^pg$|\/[dm]l$|mol\//;

export function readUnit(text: string): UnitKind {
  // Giga, where g/L is grams.
  if (/^G ?\/ ?[Ll]$/.test(text)) return 'e9PerLitre';
  const unit = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\b(per|pro)\b/g, '/')
    .replace(/cells?|platelets?|[\s^*.·×()[\]#+]/g, '')
    .replace(/^x/, '');
  if (E9_PER_LITRE.test(unit)) return 'e9PerLitre';
  if (EACH_MICROLITRE.test(unit)) return 'perMicrolitre';
  return FOREIGN.test(unit) ? 'foreign' : 'unknown';
}

/** The whole number in ×10⁹/L. A bound rounds up, so that it stays true. */
export function toE9PerLitre({ value, below }: { value: number; below?: true }, unit: CountUnit): number {
  const exact = unit === 'perMicrolitre' ? value / PER_MICROLITRE : value;
  return below ? Math.ceil(exact) : Math.round(exact);
}
