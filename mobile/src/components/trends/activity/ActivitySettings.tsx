import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Inline } from '@/components/common/Stack';
import { showFailure, showToast } from '@/components/common/toast';
import { useActivityConnected } from '@/hooks/activity';
import { connectActivity, disconnectActivity } from '@/stores/activity';
import { usePreferences } from '@/stores/preferences';
import { ActivityConnect } from './ActivityConnect';

function disconnect(): void {
  disconnectActivity().then(
    () => showToast({ message: 'Disconnected. Saved days stay in your diary.' }),
    showFailure,
  );
}

export function ActivitySettings(): ReactElement {
  const isSwitchedOn = usePreferences(({ activityConnected }) => activityConnected);
  const isConnected = useActivityConnected();
  if (Platform.OS === 'web') return <ActivityConnect />;
  return (
    <Card aria-label="Activity">
      <ActivityConnect />
      {isSwitchedOn && (
        <Inline>
          {isConnected && (
            <Button
              compact
              variant="secondary"
              label="Reconnect"
              onPress={connectActivity}
              style={styles.half}
            />
          )}
          <Button compact variant="secondary" label="Disconnect" onPress={disconnect} style={styles.half} />
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
