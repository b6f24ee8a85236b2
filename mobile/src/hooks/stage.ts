import { useAccount } from '@/stores/account';
import { useDiaryStore } from '@/stores/accountManager';

/** Which set of screens the person may see. */
export type Stage = 'welcome' | 'onboarding' | 'diary';

function stageOf(phase: string, isOnboarded: boolean): Stage {
  if (phase !== 'signedIn' && phase !== 'deleting') return 'welcome';
  return isOnboarded ? 'diary' : 'onboarding';
}

export function useStage(): Stage {
  const phase = useAccount((account) => account.phase);
  const isOnboarded = useDiaryStore(({ profile }) => !!profile?.onboardedAt);
  return stageOf(phase, isOnboarded);
}

export function currentStage(): Stage {
  return stageOf(useAccount.getState().phase, !!useDiaryStore.getState().profile?.onboardedAt);
}
