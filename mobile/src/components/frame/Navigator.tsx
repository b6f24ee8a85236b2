import { Stack } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useStage } from '@/hooks/stage';
import { useConventionsKey } from '@/stores/conventions';

const SCREEN_OPTIONS = { headerShown: false };
/** These hold nothing typed, so like the tabs they start afresh when the device's clock or date format changes. */
const READ_ONLY_ROUTES = ['card', 'conflicts', 'doses', 'history', 'not-synced', 'treatments/[id]', 'visits'];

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
  const conventionsKey = useConventionsKey();
  return (
    <Stack
      screenOptions={SCREEN_OPTIONS}
      screenLayout={({ route, children }) => (
        <Fragment key={READ_ONLY_ROUTES.includes(route.name) ? conventionsKey : ''}>{children}</Fragment>
      )}
    >
      {/* Named so that it comes first, and a sign-in lands on Today. */}
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
