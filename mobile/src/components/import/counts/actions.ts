import { PLATELET_CONFIRM_ABOVE } from '@symptom-diary/core/entries';
import { importedRecords, type PastImport } from '@symptom-diary/core/import';
import { PLATELET_UNIT, type RecordOf } from '@symptom-diary/core/records';
import { countOf, toStamp } from '@symptom-diary/core/time';
import { choose } from '@/components/common/questions';
import { showUndoable } from '@/components/common/showUndoable';
import { applyEdits } from '@/stores/diary';
import { describeCount, type Count } from './wording';

const MOST_NAMED = 5;

/** The counts to save, once the user has answered for the high ones. None if they cancel. */
export async function confirmHighCounts(counts: Count[]): Promise<Count[]> {
  const isHigh = ({ value }: Count): boolean => value > PLATELET_CONFIRM_ABOVE;
  const [high, others] = [counts.filter(isHigh), counts.filter((count) => !isHigh(count))];
  if (high.length === 0) return counts;
  const named = high.slice(0, MOST_NAMED).map(describeCount);
  if (high.length > MOST_NAMED) named.push(`and ${high.length - MOST_NAMED} more`);
  const them = high.length === 1 ? 'it' : 'them';
  const chosen = await choose({
    title: `Import ${countOf(high.length, 'count')} above ${PLATELET_CONFIRM_ABOVE}?`,
    message: `${named.join('\n')}\n\nCheck the unit on your results: 1,000 per µL is 1 ${PLATELET_UNIT}.`,
    choices: [
      { label: `Include ${them}`, value: counts },
      ...(others.length > 0 ? [{ label: `Import without ${them}`, value: others }] : []),
    ],
  });
  return chosen ?? [];
}

/** Resolves to the import's `importedAt`. */
export async function saveCounts(
  counts: Count[],
  diary: readonly RecordOf<'platelets'>[],
  accountId: string,
): Promise<string> {
  const importedAt = toStamp(new Date());
  const applied = await applyEdits(
    importedRecords(counts, diary, { accountId, importedAt }).map((record) => ({
      collection: 'platelets',
      ...record,
      opened: null,
    })),
  );
  showUndoable(`${countOf(counts.length, 'count')} imported`, applied, {
    label: 'Undo',
    done: 'Import undone',
  });
  return importedAt;
}

export async function undoImport({ counts }: PastImport): Promise<void> {
  const applied = await applyEdits(
    counts.map((opened) => ({ collection: 'platelets', id: opened.id, opened })),
  );
  showUndoable(`${countOf(counts.length, 'count')} removed`, applied, {
    label: 'Put back',
    done: 'Counts put back',
  });
}
