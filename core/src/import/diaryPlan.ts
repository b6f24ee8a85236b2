// What a full export adds to a diary. Records keep their ids and stamps, so a second import finds nothing to do.
import { checkLogAgainstPlan, type DoseLog, type TreatmentPlan } from '../dosing';
import { merge, sameFields, type Merged, type Revision } from '../merge';
import { combine } from '../merge/combine';
import { isMineLater } from '../merge/order';
import { differingParts, toParts } from '../merge/parts';
import { DEFAULT_PLATELET_REFERENCE, type Collection, type FieldsOf } from '../records';
import { missingCounts } from './countRecords';
import { leaveOut, type DiaryFile, type FileRecord, type LeftOut } from './diaryFile';

/** What the diary holds, deletions included, by id. */
export type HeldRecords = Record<Collection, ReadonlyMap<string, Revision>>;

/** `updated` is newer in the file, and `newerHere` in the diary. */
export type RecordOutcome = 'added' | 'updated' | 'held' | 'newerHere' | 'deleted';

export interface DiaryPlan extends Record<RecordOutcome, FileRecord[]> {
  leftOut: LeftOut[];
  /** The profile with its blanks filled, if the file fills any. */
  profile?: object;
}

/** What is to stand in place of `held`, or nothing if the file's record is no newer. */
export function importOver(record: FileRecord, held: Revision | undefined, now: number): Merged | undefined {
  const { collection, fields, createdAt, updatedAt } = record;
  const mine = { fields, createdAt, updatedAt };
  if (!held) return { merged: mine };
  const sides = { mine, theirs: held, now };
  if (sameFields(fields, held.fields) || !isMineLater(sides)) return undefined;
  const result = merge(collection, sides);
  return sameFields(result.merged.fields, held.fields) ? undefined : result;
}

function outcomeOf(record: FileRecord, held: Revision | undefined, now: number): RecordOutcome {
  if (importOver(record, held, now)) return held?.fields ? 'updated' : 'added';
  if (!held?.fields) return 'deleted';
  return sameFields(record.fields, held.fields) ? 'held' : 'newerHere';
}

/** The file's counts that were typed or imported here too, and so have other ids. */
function countsUnderOtherIds(records: FileRecord[], held: HeldRecords['platelets']): Set<FileRecord> {
  const asCount = (fields: object): FieldsOf<'platelets'> => fields as FieldsOf<'platelets'>;
  const counts = records.filter(({ collection }) => collection === 'platelets');
  const ids = new Set(counts.map(({ id }) => id));
  const ownCounts = [...held].flatMap(([id, { fields }]) => (fields && !ids.has(id) ? asCount(fields) : []));
  const matched = new Set(counts.filter(({ id }) => !held.has(id)));
  const given = [...matched].map((record) => ({ ...asCount(record.fields), record }));
  for (const { record } of missingCounts(given, ownCounts)) matched.delete(record);
  return matched;
}

/** Takes each part that only adds to what the account says, unless the user has changed it since the export. */
export function filledProfile({ profile, exportedAt }: DiaryFile, held: Revision): object | undefined {
  if (!profile) return undefined;
  const [own, given] = [toParts('profile', held.fields), toParts('profile', profile)];
  const taken = differingParts(own, given).filter((part) => {
    const onlyAdds = Object.entries(own.get(part) ?? {}).every(
      ([name, value]) =>
        sameFields(value, given.get(part)?.[name]) ||
        (name === 'plateletReference' && value === DEFAULT_PLATELET_REFERENCE),
    );
    const isBlank = !own.has(part) || part === 'plateletReference';
    const wasClearedSince = isBlank && (held.changedAt?.[part] ?? 0) > Date.parse(exportedAt);
    return onlyAdds && !wasClearedSince;
  });
  const filled = combine('profile', { fields: held.fields!, parts: [] }, { fields: profile, parts: taken });
  return sameFields(filled, held.fields) ? undefined : filled;
}

export function planDiaryImport(
  file: DiaryFile,
  held: HeldRecords,
  profile: Revision,
  now: number,
): DiaryPlan {
  const plan: DiaryPlan = {
    added: [],
    updated: [],
    held: [],
    newerHere: [],
    deleted: [],
    leftOut: [...file.leftOut],
    profile: filledProfile(file, profile),
  };
  const knownCounts = countsUnderOtherIds(file.records, held.platelets);
  const treatments = new Map(held.plans);

  for (const record of file.records) {
    const { collection, id } = record;
    const standing = held[collection].get(id);
    let outcome = knownCounts.has(record) ? 'held' : outcomeOf(record, standing, now);
    const isWritten = outcome === 'added' || outcome === 'updated';
    if (isWritten && collection === 'plans') treatments.set(id, importOver(record, standing, now)!.merged);
    if (isWritten && collection === 'doses') {
      const log = record.fields as DoseLog;
      const treatment = treatments.get(log.planId);
      const checked = checkLogAgainstPlan(log, treatment?.fields as TreatmentPlan | undefined);
      if (treatment && !treatment.fields) outcome = 'deleted';
      else if (!checked.ok) {
        plan.leftOut.push(leaveOut(record, checked.message));
        continue;
      }
    }
    plan[outcome].push(record);
  }
  return plan;
}
