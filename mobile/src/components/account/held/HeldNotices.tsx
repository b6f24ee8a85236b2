import type { ReactNode } from 'react';
import { useHeldCopies, type HeldCopy } from '@/stores/heldCopies';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { askToRemove } from './askToRemove';

function messageFor({ address, deletionTyped }: HeldCopy): string {
  const whose = address ? `It belongs to ${address}.` : 'It is from an earlier sign-in.';
  if (deletionTyped) return `${whose} It goes once the deletion is confirmed.`;
  return address
    ? `${whose} Sign in with that address to open it.`
    : `${whose} Sign in to the same account to send any unsent changes.`;
}

/** For someone who is signed out, so it shows nothing of what the copies hold. */
export function HeldNotices(): ReactNode {
  return useHeldCopies().map((copy) => (
    <Notice
      key={copy.id}
      icon="lock-closed-outline"
      title="A diary is held on this device"
      message={messageFor(copy)}
    >
      <Button
        compact
        variant="secondary"
        label="Remove"
        aria-label={`Remove the diary held for ${copy.address ?? 'an earlier sign-in'}`}
        onPress={() => void askToRemove(copy)}
      />
    </Notice>
  ));
}
