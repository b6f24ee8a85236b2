// Two versions of one record, in words.
import type { TreatmentPlan } from '../dosing';
import type { Target } from '../merge';
import { RECORD_TYPES, whenOf } from '../records';
import { formatWhen } from '../time';
import { factsOf, type Facts } from './facts';

/** An absent version is a deletion. */
export interface Versions {
  collection: Target;
  kind: 'clash' | 'bothRemoved' | 'planDeleted';
  kept?: object;
  other?: object;
}

export interface VersionLine {
  label?: string;
  text: string;
}

export interface ConflictWords {
  /** Which record it is: `Eltrombopag dose log, 10 Jun 2026, 08:05`. */
  subject: string;
  cause: string;
  /** Only what differs. Beside a deletion, that is everything. */
  kept: VersionLine[];
  other: VersionLine[];
  /** Absent where the other version cannot be taken. */
  takeLabel?: string;
}

const ABSENT = 'None';

function subjectOf(collection: Target, fields: object, { Medicine: medicine }: Facts): string {
  if (collection === 'profile') return 'Your profile';
  const name = [medicine, RECORD_TYPES[collection].one].filter(Boolean).join(' ');
  const title = name.charAt(0).toUpperCase() + name.slice(1);
  if (collection === 'plans') return title;
  return `${title}, ${formatWhen(whenOf(collection, fields))}`;
}

function explain({ collection, kind, kept, other }: Versions): Pick<ConflictWords, 'cause' | 'takeLabel'> {
  if (kind === 'planDeleted') {
    return { cause: 'Its treatment was deleted, and this log went with it. Copy anything you want to keep.' };
  }
  if (kind === 'bothRemoved') {
    return {
      cause: 'This dose was logged twice, and each device removed one of the two logs.',
      takeLabel: 'Put the log back',
    };
  }
  if (kept && other) return { cause: 'Two devices changed this.', takeLabel: 'Use the other version' };
  const cause = 'One device edited this, and another deleted it.';
  if (kept) return { cause, takeLabel: 'Delete it' };
  return collection === 'plans'
    ? { cause: `${cause} It can come back, but without its logs.`, takeLabel: 'Bring the plan back' }
    : { cause, takeLabel: 'Bring it back' };
}

function linesOf(own: Facts | undefined, opposite: Facts | undefined, labels: string[]): VersionLine[] {
  if (!own) return [{ text: 'Deleted' }];
  const differing = labels.filter((label) => own[label] !== opposite?.[label]);
  // Two instants can be seconds apart, and read the same.
  if (differing.length === 0) return [{ text: 'No difference that shows' }];
  return differing.map((label) => ({ label, text: own[label] ?? ABSENT }));
}

export function describeConflict(versions: Versions, plans: readonly TreatmentPlan[]): ConflictWords {
  const { collection } = versions;
  const kept = versions.kept && factsOf(collection, versions.kept, plans);
  const other = versions.other && factsOf(collection, versions.other, plans);
  const labels = Object.keys({ ...kept, ...other });
  return {
    subject: subjectOf(collection, { ...versions.other, ...versions.kept }, { ...other, ...kept }),
    ...explain(versions),
    kept: linesOf(kept, other, labels),
    other: linesOf(other, kept, labels),
  };
}

/** False once a later edit or deletion has changed what the two versions disagree about. */
export function stillStands(
  versions: Versions,
  standing: object | null,
  plans: readonly TreatmentPlan[],
): boolean {
  if (!standing || !versions.kept) return !standing && !versions.kept;
  const facts = factsOf(versions.collection, standing, plans);
  return describeConflict(versions, plans).kept.every(
    ({ label, text }) => !label || (facts[label] ?? ABSENT) === text,
  );
}
