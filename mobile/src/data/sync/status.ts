import { RECORD_TYPES, type Collection } from '@symptom-diary/core/records';
import { countOf } from '@symptom-diary/core/time';
import type { Diary } from '../diary/diary';
import type { SyncActivity } from './sync';

export interface SyncStatus extends SyncActivity {
  lastSyncAt?: string;
  dosesReady: boolean;
  complete: boolean;
  /** Writes that the server does not have, the failed ones among them. */
  unsent: number;
  failed: number;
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

export function syncStatusOf({ cache, outbox }: Diary, activity: SyncActivity): SyncStatus {
  const { lastSyncAt, dosesReady, complete, dropped } = cache.progress;
  const writes = outbox.all();
  return {
    ...activity,
    lastSyncAt,
    dosesReady,
    complete,
    unsent: writes.length,
    failed: writes.filter(({ refusal }) => refusal).length,
    notice: `${damageNotice(outbox.damaged())} ${droppedNotice(dropped)}`.trim() || undefined,
  };
}

export async function dismissNotices({ cache, outbox }: Diary): Promise<void> {
  await outbox.setDamagedAside();
  await cache.save(() => ({ dropped: 0 }));
}
