import type { ReactElement, ReactNode } from 'react';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { Screen } from '@/components/common/Screen';
import { DeletionProgress } from './deletion/DeletionProgress';
import { RestoreOffer } from './held/RestoreOffer';
import { useRunningClock } from '@/hooks/clock';
import { startApp, useAccount } from '@/stores/account';

/** Shows the app, or the one screen that takes its place while the diary cannot be used. */
export function AccountGate({ children }: { children: ReactNode }): ReactNode {
  const phase = useAccount((account) => account.phase);
  const isVisit = useAccount((account) => account.isVisit);
  const offeredId = useAccount((account) => account.offeredId);
  useRunningClock();
  if (phase === 'starting') return null;
  // A visit's page shows its own deletion, so that it is still open afterwards.
  if (phase === 'deleting' && !isVisit) return <DeletionProgress />;
  if (offeredId) return <RestoreOffer id={offeredId} />;
  if (phase === 'otherTab') return <OpenInOtherTab />;
  if (phase === 'unreadable') return <StorageProblem />;
  return children;
}

function OpenInOtherTab(): ReactElement {
  return (
    <Screen variant="plain">
      <EmptyPrompt
        icon="copy-outline"
        title="Your diary is open in another tab"
        message="It works in one tab at a time, so that no entry is lost."
        action={{ label: 'Use it here', onPress: () => void startApp({ takeOver: true }) }}
      />
    </Screen>
  );
}

function StorageProblem(): ReactElement {
  const problem = useAccount((account) => account.problem);
  return (
    <Screen variant="plain">
      <EmptyPrompt
        icon="alert-circle-outline"
        title="The diary could not be opened"
        message={problem}
        action={{ label: 'Try again', onPress: () => void startApp() }}
      />
    </Screen>
  );
}
