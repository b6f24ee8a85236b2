import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Inline, Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { TitleButton } from '@/components/common/TitleButton';
import { useActivityConnected } from '@/hooks/activity';
import { ABOUT_ACTIVITY, connectActivity, useActivity } from '@/stores/activity';

const BEFORE_CONNECTING =
  'The figures are saved to your account. If this diary is someone else’s, connect only a phone that they carry.';

/** The connection's state, with Connect while there is none. It has no ground of its own: put it in a card. */
export function ActivityConnect(): ReactElement {
  const isConnected = useActivityConnected();
  const { connecting, problem } = useActivity();

  if (isConnected) return <Row bare kind="activity" title="Activity connected" detail={ABOUT_ACTIVITY} />;
  // A browser has nothing to connect to, so its button only says where to do that.
  if (Platform.OS === 'web') {
    return (
      <Inline aria-live="polite" style={styles.line}>
        <Text variant="detail" tone="quiet" style={styles.words}>
          Activity not connected{!!problem && `. ${problem}`}
        </Text>
        {!problem && <TitleButton label="Connect" onPress={connectActivity} />}
      </Inline>
    );
  }
  return (
    <Stack>
      <Row
        bare
        kind="activity"
        title="Activity not connected"
        detail={`${ABOUT_ACTIVITY} ${BEFORE_CONNECTING}`}
      />
      <Stack aria-live="polite">
        {!!problem && <Notice message={problem} />}
        <Button compact variant="secondary" label="Connect" busy={connecting} onPress={connectActivity} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'space-between' }, words: { flexShrink: 1 } });
