import { toInstant } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { saveProfile } from '@/stores/diary';
import { ActivityConnect } from '@/components/trends/activity/ActivityConnect';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormScreen } from '@/components/common/form/FormScreen';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { ProfileFields, useProfileForm } from './ProfileFields';
import { askToSignOut } from '../askToSignOut';

export function OnboardingScreen(): ReactElement {
  const form = useProfileForm((fields, base) =>
    saveProfile({ ...fields, onboardedAt: toInstant(new Date()) }, base),
  );
  return (
    // Once `onboardedAt` is set, the navigator moves on to Today by itself.
    <FormScreen variant="plain" form={form} saveLabel="Start my diary" onFinished={() => undefined}>
      <Stack gap="sm" style={styles.intro}>
        <Text role="heading" variant="display">
          Set up your diary
        </Text>
        <Text tone="quiet">Keeping it for someone else? Enter their details. You can change them later.</Text>
      </Stack>
      <ProfileFields form={form} />
      <Card title="Activity · optional">
        <ActivityConnect />
      </Card>
      <Button compact variant="plain" label="Use another account" onPress={() => void askToSignOut()} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ intro: { paddingTop: SPACE.lg } });
