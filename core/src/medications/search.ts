import { MEDICATIONS, planName, type Medication, type Medicine, type MedicineForm } from './list';

export interface MedicationMatch {
  medication: Medication;
  /** The brand or other spelling that matched, when the generic name did not. */
  matchedName?: string;
}

// In fewer letters, one slip matches half the list.
const SHORTEST_FORGIVEN = 4;

const WHOLE_NAME = 0;
const START_OF_NAME = 1;
const START_OF_WORD = 2;
const ONE_SLIP = 3;
const NO_MATCH = 4;

// What a box or a prescription says beside the name.
const FORM_WORDS: Record<MedicineForm, string[]> = {
  oral: ['oral', 'tablets', 'tabs', 'capsules', 'caps', 'pills', 'sachets', 'syrup', 'suspension', 'drops'],
  injection: ['injections', 'subcutaneous', 'sc', 'syringes', 'pens'],
  infusion: ['infusions', 'intravenous', 'iv', 'drip'],
};
const UNIT_WORDS = 'mg mcg µg μg ug g kg m2 m² ml iu units milligrams micrograms grams'.split(' ');
const UNIT_AND_FORM_WORDS = [
  ...UNIT_WORDS,
  ...Object.values(FORM_WORDS).flat(),
  ...'film enteric coated gastro resistant soluble chewable liquid solution powder vials for'.split(' '),
];

/** In lower case, without accents. */
export function plainWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s\-(),./®™]+/)
    .filter(Boolean);
}

/** Whether `name` starts with `typed`, but for one letter that is wrong, extra, missing or swapped. */
function startsWithSlip(name: string, typed: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === name[at]) at++;
  const swapped = typed.charAt(at + 1) + typed.charAt(at) + typed.slice(at + 2);
  return (
    name.startsWith(typed.slice(at + 1), at + 1) ||
    name.startsWith(typed.slice(at + 1), at) ||
    name.startsWith(typed.slice(at), at + 1) ||
    name.startsWith(swapped, at)
  );
}

function closeness(name: string, typed: string): number {
  const tails = plainWords(name).map((_, index, words) => words.slice(index).join(''));
  if (tails[0] === typed) return WHOLE_NAME;
  if (tails[0]?.startsWith(typed)) return START_OF_NAME;
  if (tails.some((tail) => tail.startsWith(typed))) return START_OF_WORD;
  const slipped = typed.length >= SHORTEST_FORGIVEN && tails.some((tail) => startsWithSlip(tail, typed));
  return slipped ? ONE_SLIP : NO_MATCH;
}

function matchesOf(typed: string, worstShown: number): MedicationMatch[] {
  const ranked = MEDICATIONS.map((medication) => {
    const ranks = [medication.name, ...medication.otherNames].map((name) => closeness(name, typed));
    const rank = Math.min(...ranks);
    const isGeneric = ranks[0] === rank || (ranks[0] ?? NO_MATCH) < ONE_SLIP;
    return {
      medication,
      rank,
      matchedName: isGeneric ? undefined : medication.otherNames[ranks.indexOf(rank) - 1],
    };
  });
  return ranked
    .filter(({ rank }) => rank <= worstShown)
    .sort((a, b) => a.rank - b.rank || Number(!!a.matchedName) - Number(!!b.matchedName))
    .map(({ medication, matchedName }) => ({ medication, matchedName }));
}

/** Joins the words, less figures and the `unwanted`, which may be singular or, at the end, half typed. */
function nameWithout(unwanted: string[], words: string[]): string {
  const isUnwanted = (word: string, at: number): boolean =>
    at > 0 && at === words.length - 1
      ? unwanted.some((known) => known.startsWith(word))
      : unwanted.includes(word) || unwanted.includes(`${word}s`);
  const kept = words.filter((word, at) => !/^\d/.test(word) && !isUnwanted(word, at));
  // Cuts "promacta50mg", but not "d3".
  return kept.map((word) => word.replace(/^(\D{4,})\d.*/, '$1')).join('');
}

/**
 * Best first. A strength or form is set aside only when nothing matches with it, since some names hold one. Slips are
 * forgiven last, since medicines' names lie close together.
 */
export function searchMedications(query: string): MedicationMatch[] {
  const words = plainWords(query);
  if (words.length === 0) return MEDICATIONS.map((medication) => ({ medication }));
  const readings = new Set(
    [words.join(''), nameWithout(UNIT_WORDS, words), nameWithout(UNIT_AND_FORM_WORDS, words)].filter(Boolean),
  );
  const isFormNamed = ({ medication }: MedicationMatch): boolean =>
    words
      .slice(1)
      .some((word) => word.length > 1 && FORM_WORDS[medication.form].some((known) => known.startsWith(word)));
  for (const worstShown of [START_OF_WORD, ONE_SLIP]) {
    for (const typed of readings) {
      const matches = matchesOf(typed, worstShown);
      if (matches.length > 0) return matches.sort((a, b) => Number(isFormNamed(b)) - Number(isFormNamed(a)));
    }
  }
  return [];
}

/** By name, so that a typed name meets the listed one, and tablets meet the same medicine's infusion. */
export function medicineKey(medicine: Medicine): string {
  return plainWords(planName(medicine)).join('');
}

export function withSameMedicine<Plan extends Medicine>(medicine: Medicine, plans: readonly Plan[]): Plan[] {
  const wanted = medicineKey(medicine);
  // A long diary has many plans but few names.
  const names = [...new Set(plans.map(planName))].filter(
    (customName) => medicineKey({ customName }) === wanted,
  );
  return plans.filter((plan) => names.includes(planName(plan)));
}
