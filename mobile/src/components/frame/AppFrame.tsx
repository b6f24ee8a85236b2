import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useAccount } from '@/stores/account';
import { AccountGate } from '@/components/account/AccountGate';
import { VisitGuard } from '@/components/account/deletion/VisitGuard';
import { QuestionHost } from '@/components/common/questions';
import { ToastHost } from '@/components/common/toast';
import { BackgroundWork } from './BackgroundWork';
import { Navigator } from './Navigator';
import { StatusFrame } from './StatusFrame';
import { SwitcherCover } from '@/components/common/SwitcherCover';
import { Theme } from './Theme';

void preventAutoHideAsync();
// Off by default in a browser, where tabs out of sight would stay in reach of the keyboard.
if (Platform.OS === 'web') enableScreens();

export function AppFrame(): ReactElement {
  const phase = useAccount((account) => account.phase);
  const isVisit = useAccount((account) => account.isVisit);

  useEffect(() => {
    if (phase !== 'starting') hide();
  }, [phase]);

  return (
    <Theme>
      <AccountGate>
        <StatusFrame>
          <Navigator />
        </StatusFrame>
        {phase === 'signedIn' && <BackgroundWork />}
        {isVisit && <VisitGuard />}
      </AccountGate>
      <ToastHost />
      <QuestionHost />
      <SwitcherCover />
    </Theme>
  );
}
