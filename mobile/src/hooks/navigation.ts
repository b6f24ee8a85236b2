import { router } from 'expo-router';

/** A screen opened by a link or a reload has nothing beneath it, so it goes to Today. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
