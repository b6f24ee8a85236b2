import { router, type Href } from 'expo-router';
import { currentStage, type Stage } from './stage';

const HOMES: Record<Stage, Href> = { welcome: '/welcome', onboarding: '/onboarding', diary: '/' };

/** A press handler that opens the screen. */
export function linkTo(path: Href): () => void {
  return () => router.navigate(path);
}

export function goHome(): void {
  router.replace(HOMES[currentStage()]);
}

/** A screen opened by a link or a reload has nothing beneath it, so it goes home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else goHome();
}
