import type { ReactNode } from 'react';
import { Notice } from '@/components/common/Notice';
import { useAccount } from '@/stores/account';

const NOTICES = {
  deleted: {
    tone: 'done',
    title: 'Your data is deleted',
    message: 'Your account and every entry are gone from the server and from this device.',
  },
  expired: {
    tone: 'gold',
    title: 'Your sign-in has run out',
    message: 'Sign in again to go on.',
  },
  deletionUnconfirmed: {
    tone: 'danger',
    title: 'Deletion not confirmed',
    message:
      'Your sign-in ran out before the server confirmed it. Sign in to the same account, and the deletion will go ahead without asking again.',
  },
} as const;

/** Says why the user is signed out, when they did not simply choose to be. */
export function SignOutNotice(): ReactNode {
  const signOutReason = useAccount((account) => account.signOutReason);
  return signOutReason && <Notice {...NOTICES[signOutReason]} />;
}
