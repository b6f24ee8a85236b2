import { differingParts, toParts, withParts, type Target } from '@symptom-diary/core/merge';

const UNKNOWN_TO_FORMAT_1: Partial<Record<Target, string[]>> = {
  platelets: ['below'],
  bleeds: ['ongoing', 'lastDay'],
  plans: ['stopDate', 'shifts', 'endReason', 'note'],
  profile: [
    'diagnosisMonth',
    'birthDate',
    'allergies',
    'otherConditions',
    'careTeam',
    'emergencyContact',
    'careInstructions',
  ],
};

/** Format 1 left out of an edit the fields that it did not know. They return, unless it changed their part. */
export function withLaterFields(target: Target, written: object, cached: object): object {
  const unknown = UNKNOWN_TO_FORMAT_1[target] ?? [];
  const seen = JSON.parse(
    JSON.stringify(cached, (name, value: unknown) => (unknown.includes(name) ? undefined : value)),
  ) as object;
  return withParts(target, cached, written, differingParts(toParts(target, seen), toParts(target, written)));
}
