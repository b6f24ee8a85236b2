import type { LookupHit } from '@symptom-diary/core/api';
import type { DiaryFile, DiaryPlan } from '@symptom-diary/core/import';
import {
  COLLECTIONS,
  spansDays,
  type Collection,
  type FieldsOf,
  type Profile,
  type ProfileFields,
  type RecordsByCollection,
} from '@symptom-diary/core/records';
import { ALL_DAYS, FIRST_DAY, type DayRange } from '@symptom-diary/core/time';
import { randomUUID } from 'expo-crypto';
import type { AppliedEdit, RecordEdit, Reversal } from '../data/diary/batch';
import type { Conflict } from '../data/diary/conflicts';
import { importDiary, previewImport } from '../data/diary/importing';
import type { Target } from '../data/diary/write';
import type { Entry, LatestQuery } from '../data/diary/view';
import { dismissNotices } from '../data/sync/status';
import { thisPlatform } from '../data/thisPlatform';
import { currentSession, accountManager, useDiaryStore } from './accountManager';

export type { Entry, LatestQuery, Lookup, DiaryView } from '../data/diary/view';
export type { SyncStatus } from '../data/sync/status';
export type { Write } from '../data/diary/write';
export type { AppliedEdit, Conflict };

export function newId(): string {
  return randomUUID();
}

/**
 * Resolves once the write is on disk. `base` is the record as the form found it, or null if it found none: only what
 * differs from it is changed. Without a base, whatever stands under that id is replaced.
 */
export async function saveRecord<C extends Collection>(
  collection: C,
  fields: FieldsOf<C>,
  id: string = newId(),
  base?: Entry<C> | null,
): Promise<Entry<C>> {
  return currentSession().diary.save(collection, fields, id, base);
}

export async function deleteRecord(collection: Collection, id: string, base?: Entry): Promise<void> {
  await currentSession().diary.delete(collection, id, base);
}

/** Saves and deletes any number of records with one write to the disk and one redraw. `undoEdits` takes the result. */
export async function applyEdits(edits: RecordEdit[]): Promise<AppliedEdit[]> {
  return currentSession().diary.apply(edits);
}

export async function undoEdits(applied: AppliedEdit[]): Promise<Reversal> {
  return currentSession().diary.undo(applied);
}

export async function previewFullExport(file: DiaryFile): Promise<DiaryPlan> {
  return previewImport(currentSession().diary, file);
}

/** Resolves to the number of records written. Safe to repeat or interrupt. */
export async function importFullExport(
  file: DiaryFile,
  onProgress: (share: number) => Promise<void>,
): Promise<number> {
  return importDiary(currentSession().diary, file, onProgress);
}

export async function saveProfile(change: Partial<ProfileFields>, base?: Profile): Promise<void> {
  await currentSession().diary.saveProfile(change, base);
}

export async function takeOtherVersion(conflict: Conflict, fields = conflict.other): Promise<void> {
  await currentSession().diary.takeOtherVersion(conflict, newId(), fields);
}

export async function dismissConflict(conflict: Conflict): Promise<void> {
  await currentSession().diary.dismissConflict(conflict);
}

export async function discardWrite(collection: Target, id: string): Promise<void> {
  await currentSession().diary.discard(collection, id);
}

export async function retryWrite(collection: Target, id: string): Promise<void> {
  await currentSession().diary.retry(collection, id);
}

/** By each record's own day, oldest first. */
export async function readRecords<C extends Collection>(
  collection: C,
  range: DayRange = ALL_DAYS,
): Promise<Entry<C>[]> {
  return currentSession().diary.read(collection, (view) => view.within(collection, range));
}

export async function readEarliest<C extends Collection>(collection: C): Promise<Entry<C> | null> {
  return currentSession().diary.read(collection, (view) => view.earliest(collection));
}

/** By the day of the due dose that each answers, which is how `dueDoses` wants them. */
export async function readDoseLogs(range: DayRange): Promise<Entry<'doses'>[]> {
  return currentSession().diary.read('doses', (view) => view.within('doses', range, 'scheduledDay'));
}

export async function readLatest<C extends Collection>(
  collection: C,
  query: LatestQuery<C>,
): Promise<Entry<C> | null> {
  return currentSession().diary.read(collection, (view) => view.latest(collection, query));
}

/** Of what spans days, all that began before the range is read too, since it may reach into it. */
export async function readEverything(range: DayRange = ALL_DAYS): Promise<RecordsByCollection> {
  const lists = await Promise.all(
    COLLECTIONS.map(async (collection) => [
      collection,
      await readRecords(collection, spansDays(collection) ? { ...range, from: FIRST_DAY } : range),
    ]),
  );
  return Object.fromEntries(lists) as RecordsByCollection;
}

/** False when the server was not reached. */
export async function pullNow(): Promise<boolean> {
  return accountManager.session?.sync.run({ pull: true }) ?? false;
}

export async function dismissNotice(): Promise<void> {
  await dismissNotices(currentSession().diary);
  useDiaryStore.setState(({ status }) => ({ status: { ...status, notice: undefined } }));
}

export async function lookupMedication(q: string): Promise<LookupHit[]> {
  const { token } = currentSession();
  const { data } = await thisPlatform.api<{ items: LookupHit[] }>({
    method: 'GET',
    path: '/medications/lookup',
    query: { q },
    token,
  });
  return data.items;
}
