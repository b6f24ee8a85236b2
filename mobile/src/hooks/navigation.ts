import { router, useLocalSearchParams, type Href } from 'expo-router';
import { currentStage, type Stage } from './stage';

const HOMES: Record<Stage, Href> = { welcome: '/welcome', onboarding: '/onboarding', diary: '/' };

/** A press handler that opens the screen. */
export function linkTo(path: Href): () => void {
  return () => router.navigate(path);
}

/** Whether the form was opened for something from before the diary, so that today is no default for its date. */
export function useIsForHistory(): boolean {
  return useLocalSearchParams<{ for?: string }>().for === 'history';
}

export function goHome(): void {
  router.replace(HOMES[currentStage()]);
}

/** A screen opened by a link or a reload has nothing beneath it, so it goes home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else goHome();
}
