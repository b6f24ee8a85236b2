import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { APP_NAME, NO_ADVICE_NOTICE } from '@/constants/wording';
import { SignOutNotice } from '../SignOutNotice';
import { Button } from '@/components/common/Button';
import { Mark } from '@/components/common/Mark';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { HeldNotices } from '../held/HeldNotices';
import { SignInForm } from './SignInForm';

export function WelcomeScreen(): ReactElement {
  return (
    <Screen variant="plain">
      <Stack gap="xl" style={styles.column}>
        <Stack>
          <Mark />
          <Text role="heading" variant="display" centred>
            {APP_NAME}
          </Text>
          <Text tone="quiet" centred>
            Your counts, symptoms and treatment for immune thrombocytopenia (ITP), kept in one place.
          </Text>
        </Stack>
        <SignOutNotice />
        <HeldNotices />
        <SignInForm purpose="diary" />
        <Stack gap="xs">
          <Notice tone="quiet" message={NO_ADVICE_NOTICE} />
          <Button compact variant="plain" label="Privacy" onPress={() => router.navigate('/privacy')} />
        </Stack>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', marginVertical: 'auto', padding: SPACE.sm },
});
