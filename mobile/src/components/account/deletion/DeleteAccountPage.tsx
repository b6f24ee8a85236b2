import type { ReactElement } from 'react';
import { SignOutNotice } from '../SignOutNotice';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { SignInForm } from '../signIn/SignInForm';
import { useAccount } from '@/stores/account';
import { DeleteMyData } from './DeleteMyData';

/** For someone without the app. It asks for no onboarding, and makes no account for an address that has none. */
export function DeleteAccountPage(): ReactElement {
  const { phase, signOutReason } = useAccount();
  if (phase === 'signedIn') return <DeleteMyData />;
  return (
    <Screen title="Delete an account">
      <SignOutNotice />
      {signOutReason !== 'deleted' && (
        <>
          <Text>
            Sign in to show that the account is yours. You will then see what it holds, and can export it
            before you confirm.
          </Text>
          <SignInForm options={{ createAccount: false }} />
        </>
      )}
    </Screen>
  );
}
