import { useProfile } from '@/hooks/profile';
import { signOutOtherDevices } from '@/stores/accountAccess';
import { confirm, type Confirmation } from '@/components/common/questions';
import { showFailure, showSaved } from '@/components/common/toast';

function useQuestion(): Confirmation {
  const { emailChange } = useProfile();
  const cancelled = emailChange ? ` The change of address to ${emailChange.email} is cancelled.` : '';
  return {
    title: 'Sign out other devices?',
    message: `Each erases its copy of your diary the next time it reaches the server. This device stays signed in.${cancelled}`,
    warning: 'Anything on them that has not been sent yet is erased too, and cannot be brought back.',
    confirmLabel: 'Sign them out',
    destructive: true,
  };
}

export async function askToSignOutOthers(): Promise<void> {
  if (await confirm(useQuestion))
    await signOutOtherDevices().then(() => showSaved('Other devices signed out'), showFailure);
}
