import type { ReactElement } from 'react';
import { discardWrite, retryWrite, type Write } from '@/stores/diary';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { confirm } from '../questions';
import { showFailure } from '../toast';

interface FailedNoticeProps {
  collection: Write['collection'];
  entry?: { id: string; sync?: 'pending' | 'failed'; syncMessage?: string };
  /** Names the entry in the question, where several are listed. */
  subject?: string;
  /** Runs the discarding, for a screen that has to close after it. */
  run?: (discard: () => Promise<boolean>) => void;
}

/** Why the server refused an entry, with the ways out. Draws nothing for any other entry. */
export function FailedNotice({ collection, entry, subject, run }: FailedNoticeProps): ReactElement | null {
  if (entry?.sync !== 'failed') return null;
  const { id } = entry;

  async function discard(): Promise<boolean> {
    const sure = await confirm({
      title: 'Discard what was not synced?',
      message: `${subject ? `${subject}\n\n` : ''}It is only on this device. Any earlier version that did sync is kept.`,
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (sure) await discardWrite(collection, id);
    return sure;
  }

  return (
    <Notice tone="danger" title="The server did not accept this" message={entry.syncMessage ?? ''}>
      <Button
        compact
        variant="secondary"
        label="Try again"
        onPress={() => void retryWrite(collection, id).catch(showFailure)}
      />
      <Button
        compact
        variant="danger"
        label="Discard"
        onPress={() => (run ? run(discard) : void discard().catch(showFailure))}
      />
    </Notice>
  );
}
