import type { Change } from '@symptom-diary/core/api';
import { isMarker, type Profile, type RecordOf } from '@symptom-diary/core/records';
import type { ApiRequest } from '../api';
import type { Update } from '../diary/cache';
import type { Diary } from '../diary/diary';

/** What pushing and pulling both work with. */
export interface Exchange {
  diary: Diary;
  now(): Date;
  call<T>(request: Omit<ApiRequest, 'token'>): Promise<T>;
  storeProfile(profile: Profile): Promise<void>;
}

/** Takes what the server said into the cache. The caller then saves the cache. */
export async function absorb({ diary, storeProfile }: Exchange, changes: Change[]): Promise<void> {
  const updates: Update[] = [];
  for (const { collection, ...item } of changes) {
    diary.clock.sawStamp(item.updatedAt);
    if (collection === 'profile') await storeProfile(item as Profile);
    else updates.push({ collection, id: item.id, record: isMarker(item) ? undefined : (item as RecordOf) });
  }
  await diary.cache.apply(updates);
}
