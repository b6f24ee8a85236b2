import type { ReactElement, ReactNode } from 'react';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { Screen } from '@/components/common/Screen';
import { DeletionElsewhere } from './deletion/DeletionElsewhere';
import { DeletionUnfinished } from './deletion/DeletionUnfinished';
import { RestoreOffer } from './held/RestoreOffer';
import { useRunningClock } from '@/hooks/clock';
import { startApp, useAccount } from '@/stores/account';

/** Shows the app, or the one screen that takes its place while the diary cannot be used. */
export function AccountGate({ children }: { children: ReactNode }): ReactNode {
  const phase = useAccount((account) => account.phase);
  const deletionTyped = useAccount((account) => account.deletionTyped);
  const offeredId = useAccount((account) => account.offeredId);
  useRunningClock();
  if (phase === 'starting') return null;
  if (phase === 'deleting') return deletionTyped ? <DeletionUnfinished /> : <DeletionElsewhere />;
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
