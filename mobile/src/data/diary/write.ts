// An unsent write: the record as this device wants it, with what a three-way merge needs.
import type { Change } from '@symptom-diary/core/api';
import { revise, toRevision, type Revision } from '@symptom-diary/core/merge';
import type { Collection, Stamps } from '@symptom-diary/core/records';
import type { ClockReading, StampClock } from './stampClock';

export type Target = Collection | 'profile';

export const PROFILE_ID = 'profile';

export interface Address {
  collection: Target;
  id: string;
}

type Version = Pick<Stamps, 'version' | 'updatedAt'>;

/** A record or a deletion as the server gave it. */
export interface Base extends Revision {
  onServer: Version;
}

interface Edit extends Revision {
  /** Present while the stamp is a guess. Such an edit is not sent. */
  reading?: ClockReading;
}

export interface WriteContent extends Edit {
  /** Absent if the server has no such record, as far as this device knows. */
  base?: Base;
  /** The edits that this one replaced, oldest first. Any may have landed with its answer lost. */
  earlier?: Edit[];
  /** No new edit, but something that the server has lost, or that an export brought. */
  isResend?: boolean;
  /** The server finds it dated in the future, and will take it once that time has come. */
  isEarly?: boolean;
  /** The server's reason, once it has refused this write. */
  refusal?: string;
}

export interface Write extends WriteContent, Address {
  /** Its place in the queue. */
  order: number;
}

// A write is one stored value, and Android cannot read one of over 2 MB.
const MOST_EARLIER_CHARACTERS = 100_000;

/** The server gives the profile the account's id, which a restored diary does not keep. */
export function idOf({ collection, id }: Address): string {
  return collection === 'profile' ? PROFILE_ID : id;
}

export function addressOf(item: Address): string {
  return `${item.collection}/${idOf(item)}`;
}

/** The stamp counts too, since a server that has gone back in time gives its versions out again. */
export function isSameVersion(a: Version | undefined, b: Version | undefined): boolean {
  return a?.version === b?.version && a?.updatedAt === b?.updatedAt;
}

export function toBase(change: Change): Base {
  const { collection, version, updatedAt } = change;
  return { ...toRevision(collection, change), onServer: { version, updatedAt } };
}

export function revisionOf({ fields, createdAt, updatedAt, changedAt }: Revision): Revision {
  return { fields, createdAt, updatedAt, changedAt };
}

export function planIdOf(write: Write): string | undefined {
  return (write.fields as { planId?: string } | undefined)?.planId;
}

function editsOf(write: WriteContent): Edit[] {
  return [...(write.earlier ?? []), { ...revisionOf(write), reading: write.reading }];
}

/** Keeps the first, which dates the record, and as many of the latest as fit. */
function bounded(edits: Edit[]): Edit[] {
  const kept = [...edits];
  while (kept.length > 2 && JSON.stringify(kept).length > MOST_EARLIER_CHARACTERS) kept.splice(1, 1);
  return kept;
}

/** An edit made now, on top of the unsent write or else of what the server gave. No `fields` is a deletion. */
export function edited(
  collection: Target,
  { unsent, cached }: { unsent?: Write; cached?: Base },
  fields: object | undefined,
  clock: StampClock,
): WriteContent {
  const { stamp, reading } = clock.read();
  return {
    ...revise(collection, unsent ? revisionOf(unsent) : cached, fields, stamp),
    reading,
    base: unsent ? unsent.base : cached,
    earlier: unsent && bounded(editsOf(unsent)),
  };
}

export function hasGuessedStamp({ reading, earlier }: Write): boolean {
  return !!reading || !!earlier?.some((edit) => edit.reading);
}

/** Makes the edits again, from the first whose stamp was a guess, at the times that the clock now gives them. */
export function withSettledStamps(write: Write, clock: StampClock): Write {
  const edits = editsOf(write);
  if (edits.some(({ reading }) => reading && !clock.canSettle(reading))) return write;
  const settled = edits.slice(
    0,
    edits.findIndex(({ reading }) => reading),
  );
  for (const { fields, reading, updatedAt } of edits.slice(settled.length)) {
    const stamp = reading ? clock.settle(reading) : updatedAt;
    settled.push(revise(write.collection, settled.at(-1) ?? write.base, fields, stamp));
  }
  return { ...write, ...revisionOf(settled.pop()!), reading: undefined, earlier: settled };
}
