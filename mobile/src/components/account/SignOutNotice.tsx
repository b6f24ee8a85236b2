import type { ComponentProps, ReactNode } from 'react';
import { Notice } from '@/components/common/Notice';
import { useAccount, type SignOutReason } from '@/stores/account';

function noticeFor({ is, address = 'an earlier account' }: SignOutReason): ComponentProps<typeof Notice> {
  const unconfirmed = `The sign-in for ${address} ran out before the server confirmed its deletion.`;
  switch (is) {
    case 'deleted':
      return {
        tone: 'done',
        title: 'Your data is deleted',
        message: `The diary of ${address} is gone from the server and from this device, with its account and every entry.`,
      };
    case 'revoked':
      return {
        tone: 'gold',
        title: 'Signed out from another device',
        message: `This device’s copy of the diary of ${address} was erased. That does not delete the account. If it is yours, sign in again to go on.`,
      };
    case 'expired':
      return {
        tone: 'gold',
        title: `The sign-in for ${address} has run out`,
        message: 'If that is you, sign in again to go on.',
      };
    case 'deletionUnconfirmed':
      return {
        tone: 'danger',
        title: 'Deletion not confirmed',
        message: `${unconfirmed} Sign in to that account, and its deletion will go ahead without asking again. No other account is affected.`,
      };
    case 'deletionDropped':
      return {
        tone: 'danger',
        title: 'Deletion not confirmed',
        message: `${unconfirmed} Sign in to that account and ask again.`,
      };
  }
}

/** Says which accounts were signed out without choosing it, and why. */
export function SignOutNotice({ except }: { except?: SignOutReason['is'] }): ReactNode {
  const reasons = useAccount((account) => account.signOutReasons) ?? [];
  // An address can have several held copies.
  const distinct = new Map(reasons.map((reason) => [`${reason.is} ${reason.address}`, reason]));
  return [...distinct].map(
    ([key, reason]) => reason.is !== except && <Notice key={key} {...noticeFor(reason)} />,
  );
}
