import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLUMN, SPACE } from '@/constants/layout';
import { Button, IconButton } from '@/components/common/Button';
import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { showFailure } from '@/components/common/toast';

export interface StripProps {
  /** Each kind of strip has its own. */
  icon: IconName;
  message: string;
  action?: { label: string; run: () => Promise<void> };
  dismiss?: () => Promise<void>;
}

export function Strip({ icon, message, action, dismiss }: StripProps): ReactElement {
  const [isBusy, setBusy] = useState(false);
  function start(work: () => Promise<void>): void {
    setBusy(true);
    work()
      .catch(showFailure)
      .finally(() => setBusy(false));
  }
  return (
    <View role="status" aria-live="polite" style={styles.strip}>
      <Icon name={icon} size={16} />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {action && (
        <View>
          <Button
            compact
            variant="plain"
            label={action.label}
            busy={isBusy}
            onPress={() => start(action.run)}
          />
        </View>
      )}
      {dismiss && <IconButton icon="close" label="Dismiss" onPress={() => start(dismiss)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  message: { flexShrink: 1, paddingVertical: 6 },
});
