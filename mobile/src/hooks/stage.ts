import { useAccount } from '@/stores/account';
import { useDiaryStore } from '@/stores/accountManager';

/** Which set of screens the person may see. */
export type Stage = 'welcome' | 'onboarding' | 'diary';

function isInApp({ phase, isVisit }: { phase: string; isVisit?: boolean }): boolean {
  return !isVisit && (phase === 'signedIn' || phase === 'deleting');
}

function stageOf(isSignedIn: boolean, isOnboarded: boolean): Stage {
  if (!isSignedIn) return 'welcome';
  return isOnboarded ? 'diary' : 'onboarding';
}

export function useStage(): Stage {
  const isSignedIn = useAccount(isInApp);
  const isOnboarded = useDiaryStore(({ profile }) => !!profile?.onboardedAt);
  return stageOf(isSignedIn, isOnboarded);
}

export function currentStage(): Stage {
  return stageOf(isInApp(useAccount.getState()), !!useDiaryStore.getState().profile?.onboardedAt);
}
