import { useEffect, type ReactElement } from 'react';
import { SignOutNotice } from '../SignOutNotice';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { SignInForm } from '../signIn/SignInForm';
import { useAccount } from '@/stores/account';
import { forgetAwaitedCode } from '@/stores/signIn';
import { DeleteMyData } from './DeleteMyData';
import { DeletionProgress } from './DeletionProgress';

/** For someone without the app. It asks for no onboarding, and makes no account for an address that has none. */
export function DeleteAccountPage(): ReactElement {
  const phase = useAccount((account) => account.phase);
  useEffect(() => () => void forgetAwaitedCode('deletion'), []);
  if (phase === 'deleting') return <DeletionProgress />;
  if (phase === 'signedIn' || phase === 'visiting') return <DeleteMyData />;
  return (
    <Screen title="Delete an account">
      <SignOutNotice except="expired" />
      <Text>
        Sign in to the account that you want to delete. You can export it before you confirm. Leaving this
        page signs you out.
      </Text>
      <SignInForm purpose="deletion" />
    </Screen>
  );
}
