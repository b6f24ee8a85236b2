import { countOf } from '@symptom-diary/core/time';
import { signOut } from '@/stores/account';
import { useDiaryStore } from '@/stores/device';
import { confirm } from '../common/questions';
import { showFailure } from '../common/toast';

export async function askToSignOut(): Promise<void> {
  const { unsent } = useDiaryStore.getState().status;
  const sure = await confirm(
    unsent > 0
      ? {
          title: `Sign out and lose ${countOf(unsent, 'unsent change')}?`,
          message:
            'Signing out removes your diary from this device, including what has not reached the server yet.',
          confirmLabel: 'Sign out anyway',
          cancelLabel: 'Stay signed in',
          destructive: true,
        }
      : {
          title: 'Sign out?',
          message: 'Your diary is removed from this device and stays in your account.',
          confirmLabel: 'Sign out',
        },
  );
  if (sure) await signOut().catch(showFailure);
}
