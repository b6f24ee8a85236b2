import { countOf } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '@/constants/layout';
import { whyNotSynced } from '@/hooks/sync';
import { useDiaryStore } from '@/stores/accountManager';
import { pullNow } from '@/stores/diary';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { howToInstall, isInstalled, isWebKit } from '@/web/homeScreen';
import { IconButton } from '@/components/common/Button';
import { choose, type Question } from '@/components/common/questions';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { showFailure, showToast } from '@/components/common/toast';
import { Touchable } from '@/components/common/Touchable';

function useInstructions(): Question<'sync'> {
  const unsent = useDiaryStore(({ status }) => status.unsent);
  const { title, steps } = howToInstall();
  const instructions = { title, message: steps, choices: [], cancelLabel: 'Close' };
  if (!isWebKit()) return instructions;
  const message = `After a week unused, this browser clears its copy of the diary, unsent entries too.\n\n${steps} Open the diary from there, and sign in again.`;
  if (unsent === 0) return { ...instructions, message };
  return {
    ...instructions,
    message,
    warning: `Sync first: ${countOf(unsent, 'unsent change')} would stay behind in this browser.`,
    choices: [{ label: 'Sync now', value: 'sync', variant: 'primary' }],
  };
}

async function showInstructions(): Promise<void> {
  while (await choose(useInstructions)) {
    if (!(await pullNow())) return showToast({ message: whyNotSynced(), failed: true });
  }
}

async function dismissOffer(): Promise<void> {
  await setPreferences({ offersHomeScreen: false });
  showToast({ message: 'You can add it later from Settings' });
}

export function HomeScreenRow(): ReactElement | null {
  if (isInstalled()) return null;
  return (
    <Row
      icon="apps-outline"
      title={howToInstall().title}
      detail="Opens like an app, and keeps unsent entries safer"
      onPress={() => void showInstructions()}
    />
  );
}

export function HomeScreenOffer(): ReactElement | null {
  const isOffered = usePreferences(({ offersHomeScreen }) => offersHomeScreen);
  if (!isOffered || !isWebKit() || isInstalled()) return null;
  const { title } = howToInstall();
  return (
    <View style={styles.line}>
      <Touchable style={styles.words} onPress={() => void showInstructions()}>
        <Text variant="detail" tone="quiet">
          <Text variant="detail" tone="gold">
            {title}
          </Text>
          {' to keep entries safe'}
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        tone="quiet"
        label={`Hide “${title}”`}
        onPress={() => void dismissOffer().catch(showFailure)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET },
});
