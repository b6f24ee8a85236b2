import { countOf } from '@symptom-diary/core/time';
import { useProfile } from '@/hooks/profile';
import { useSyncStatus } from '@/hooks/sync';
import { signOut } from '@/stores/account';
import { confirm, type Confirmation } from '@/components/common/questions';
import { showFailure } from '@/components/common/toast';

function useSignOutQuestion(): Confirmation {
  const { unsent, conflicts } = useSyncStatus();
  const { email, emailChange } = useProfile();
  const wayBack = emailChange ? ` Until your address has changed, signing in again needs ${email}.` : '';
  const warning =
    conflicts > 0
      ? `You have not reviewed ${countOf(conflicts, 'change')} that clashed with another device. Signing out removes the version that was not kept.`
      : undefined;
  if (unsent === 0) {
    return {
      title: 'Sign out?',
      message: `Your diary is removed from this device and stays in your account.${wayBack}`,
      warning,
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: `Sign out and lose ${countOf(unsent, 'unsent change')}?`,
    message: `Signing out removes your diary from this device, including what has not reached the server yet.${wayBack}`,
    warning,
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    destructive: true,
  };
}

export async function askToSignOut(): Promise<void> {
  if (await confirm(useSignOutQuestion)) await signOut().catch(showFailure);
}
