import { MEDICATIONS, planName, type Medication, type Medicine } from './list';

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

function plainWords(text: string): string[] {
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

/** Best first. Slips are forgiven only when nothing matches as typed, since medicines' names lie close together. */
export function searchMedications(query: string): MedicationMatch[] {
  const typed = plainWords(query).join('');
  if (!typed) return MEDICATIONS.map((medication) => ({ medication }));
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
  const worstShown = ranked.some(({ rank }) => rank < ONE_SLIP) ? START_OF_WORD : ONE_SLIP;
  return ranked
    .filter(({ rank }) => rank <= worstShown)
    .sort((a, b) => a.rank - b.rank || Number(!!a.matchedName) - Number(!!b.matchedName))
    .map(({ medication, matchedName }) => ({ medication, matchedName }));
}

/** By name, so that a typed name meets the listed one, and tablets meet the same medicine's infusion. */
export function withSameMedicine<Plan extends Medicine>(medicine: Medicine, plans: readonly Plan[]): Plan[] {
  const plain = (name: string): string => plainWords(name).join('');
  const wanted = plain(planName(medicine));
  // A long diary has many plans but few names.
  const names = [...new Set(plans.map(planName))].filter((name) => plain(name) === wanted);
  return plans.filter((plan) => names.includes(planName(plan)));
}
