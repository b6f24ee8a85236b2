import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStage } from '@/hooks/stage';

const SCREEN_OPTIONS = { headerShown: false };

/** Every route in `app/(diary)` needs a sign-in. ESLint lists the few that may lie outside it. */
export function Navigator(): ReactElement {
  const stage = useStage();
  return (
    <Stack screenOptions={SCREEN_OPTIONS}>
      <Stack.Protected guard={stage === 'diary'}>
        <Stack.Screen name="(diary)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'onboarding'}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'welcome'}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}

export function DiaryNavigator(): ReactElement {
  return (
    <Stack screenOptions={SCREEN_OPTIONS}>
      {/* Named so that it comes first, and a sign-in lands on Today. */}
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
