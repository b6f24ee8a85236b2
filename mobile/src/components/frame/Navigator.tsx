import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStage } from '@/hooks/stage';

/** Any route left out of this list and the ones below is open to all: Privacy, the problem log and the deletion page. */
const DIARY_ROUTES = [
  '(tabs)',
  'conflicts',
  'not-synced',
  'log/appointment',
  'log/bleed',
  'log/bruise',
  'log/dose',
  'log/petechiae',
  'log/platelets',
  'log/wellbeing',
  'settings/credits',
  'settings/delete',
  'settings/profile',
  'share',
  'treatments/[id]',
  'treatments/dates',
  'treatments/edit',
  'treatments/new',
  'visits',
];

export function Navigator(): ReactElement {
  const stage = useStage();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={stage === 'diary'}>
        {DIARY_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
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
