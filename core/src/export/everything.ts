// The full export: the profile and every record of every type in the record table.
import { COLLECTIONS, PLATELET_UNIT, type Collection, type Profile, type RecordOf } from '../records';
import { PROFILE_COLUMNS, type Columns } from './columns';
import { caveatRows, recordRows, rowGroup, timelineRows, wholeTimeline } from './rows';
import { toCsv } from './sheet';

export const EXPORT_FORMAT = 'symptom-diary-export';

/** Raised when a field is renamed, removed or changes its meaning. New fields and types do not raise it. */
export const EXPORT_FORMAT_VERSION = 2;

/** Marks an entry that the server does not have yet. */
interface Unsent {
  sync?: 'pending' | 'failed';
}

export interface DiaryExport {
  exportedAt: string;
  /** Present when the device may not hold everything, and says why. */
  caveat?: string;
  profile: Profile;
  records: { [C in Collection]: readonly (RecordOf<C> & Unsent)[] };
}

const PLAN_ID: Columns<unknown> = { 'Plan id': (_, plan) => plan?.id };

const STAMP_COLUMNS: Columns<Pick<Profile, 'id' | 'createdAt' | 'updatedAt'> & Unsent & { planId?: string }> =
  {
    Id: ({ id }) => id,
    'Plan id': ({ planId }, plan) => planId ?? plan?.id,
    Created: ({ createdAt }) => createdAt,
    Updated: ({ updatedAt }) => updatedAt,
    Sync: ({ sync }) => sync,
  };

/** Only the merge has any use for the times of a record's parts. */
function withoutChangeTimes(record: object): object {
  return 'changedAt' in record ? { ...record, changedAt: undefined } : record;
}

export function diaryJson({ exportedAt, caveat, profile, records }: DiaryExport): string {
  const file = {
    format: EXPORT_FORMAT,
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt,
    caveat,
    plateletUnit: PLATELET_UNIT,
    profile: withoutChangeTimes({ ...profile, emailChange: undefined }),
    records: Object.fromEntries(
      COLLECTIONS.map((collection) => [collection, records[collection].map(withoutChangeTimes)]),
    ),
  };
  return `${JSON.stringify(file, null, 1)}\n`;
}

export function diaryCsv({ exportedAt, caveat, profile, records }: DiaryExport): string {
  return toCsv([
    ...caveatRows(caveat, exportedAt),
    ...COLLECTIONS.flatMap((collection) => [
      recordRows<Collection, RecordOf>(collection, records[collection], records.plans, STAMP_COLUMNS),
      ...(collection === 'plans' ? timelineRows(records.plans.map(wholeTimeline), PLAN_ID) : []),
    ]),
    rowGroup('Profile', { ...PROFILE_COLUMNS, ...STAMP_COLUMNS }, [
      { subject: profile, when: profile.createdAt },
    ]),
  ]);
}
