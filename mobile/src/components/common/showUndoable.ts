import { countOf } from '@symptom-diary/core/time';
import { undoEdits, type AppliedEdit } from '@/stores/diary';
import { showFailure, showSaved } from './toast';

async function undo(applied: AppliedEdit[], done: string): Promise<void> {
  const kept = (await undoEdits(applied)).changedSince.length;
  showSaved(kept > 0 ? `${done}, except for ${countOf(kept, 'entry', 'entries')} changed since` : done);
}

/** The toast after `applyEdits`, with one button that takes all of it back. */
export function showUndoable(
  message: string,
  applied: AppliedEdit[],
  { label, done } = { label: 'Undo', done: 'Undone' },
): void {
  showSaved(message, { label, onPress: () => void undo(applied, done).catch(showFailure) });
}
