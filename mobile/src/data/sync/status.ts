import { CLOCK_GRACE_MS, RECORD_TYPES, type Collection } from '@symptom-diary/core/records';
import { countOf } from '@symptom-diary/core/time';
import type { Diary } from '../diary/diary';
import type { SyncActivity } from './context';

export interface SyncStatus extends SyncActivity {
  lastSyncAt?: string;
  dosesReady: boolean;
  complete: boolean;
  /** Writes that the server does not have, the failed ones among them. */
  unsent: number;
  failed: number;
  /** Writes dated ahead of the server's clock. They are sent once that time has come. */
  early: number;
  conflicts: number;
  /** The device's clock minus the server's, in minutes; 0 while that does no harm. */
  clockAheadMin: number;
  /** Something that the user must hear of, until they dismiss it. */
  notice?: string;
}

function damageNotice(collections: string[]): string {
  if (collections.length === 0) return '';
  const kinds = new Set(collections.map((name) => RECORD_TYPES[name as Collection]?.one ?? name));
  return `${countOf(collections.length, 'unsent change')} could not be read on this device (${[...kinds].join(', ')}). Check the diary and enter what is missing again.`;
}

function droppedNotice(count: number): string {
  if (count === 0) return '';
  return `A treatment was deleted on another device, so ${countOf(count, 'unsent change')} to it or its dose logs ${count === 1 ? 'was' : 'were'} dropped.`;
}

export function syncStatusOf({ cache, clock, conflicts, outbox }: Diary, activity: SyncActivity): SyncStatus {
  const { lastSyncAt, dosesReady, complete, dropped } = cache.progress;
  const { clockOffset } = clock.state;
  const writes = outbox.all();
  return {
    ...activity,
    lastSyncAt,
    dosesReady,
    complete,
    unsent: writes.length,
    failed: writes.filter(({ refusal }) => refusal).length,
    early: writes.filter(({ isEarly }) => isEarly).length,
    conflicts: conflicts.all().length,
    clockAheadMin: Math.abs(clockOffset) > CLOCK_GRACE_MS ? Math.round(-clockOffset / 60_000) : 0,
    notice: `${damageNotice(outbox.damaged())} ${droppedNotice(dropped)}`.trim() || undefined,
  };
}

export async function dismissNotices(diary: Diary): Promise<void> {
  await diary.outbox.setDamagedAside();
  diary.cache.note({ dropped: 0 });
  await diary.persist();
}
