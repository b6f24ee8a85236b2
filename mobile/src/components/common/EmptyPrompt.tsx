import type { Kind } from '@symptom-diary/core/entries';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Button } from './Button';
import { IconDisc, type IconName } from './Icon';
import { KindIcon } from './KindIcon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyPromptProps {
  icon?: IconName;
  /** A kind of entry, whose own icon takes the place of `icon`. */
  kind?: Kind;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  /** One row, for a card that shares the screen with others. The action's label is its second line. */
  compact?: boolean;
}

export function EmptyPrompt({ icon, kind, title, message, action, compact }: EmptyPromptProps): ReactElement {
  if (compact) {
    return (
      <Row bare icon={icon} kind={kind} title={title} detail={message} onPress={action?.onPress}>
        {action && (
          <Text variant="detail" tone="gold">
            {action.label}
          </Text>
        )}
      </Row>
    );
  }
  return (
    <Stack style={styles.prompt}>
      {kind ? <KindIcon kind={kind} size={56} /> : icon && <IconDisc name={icon} size={56} />}
      <Stack gap="xs" style={styles.words}>
        <Text variant="strong" centred>
          {title}
        </Text>
        {!!message && (
          <Text variant="detail" tone="quiet" centred>
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button compact variant="secondary" {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', paddingVertical: SPACE.xl },
  words: { width: '100%', maxWidth: 300 },
});
