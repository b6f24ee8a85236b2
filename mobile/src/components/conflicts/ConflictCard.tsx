import { describeConflict, withBothNotes } from '@symptom-diary/core/conflicts';
import { useRef, type ReactElement } from 'react';
import { usePlans } from '@/hooks/records';
import { dismissConflict, takeOtherVersion, type Conflict } from '@/stores/diary';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Inline, Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { showFailure, showSaved } from '../common/toast';
import { Version } from './Version';

export function ConflictCard({ conflict }: { conflict: Conflict }): ReactElement {
  const { subject, cause, kept, other, takeLabel } = describeConflict(conflict, usePlans());
  const bothNotes = withBothNotes(conflict);
  // A second tap would bring a deleted plan back twice.
  const isSettling = useRef(false);

  function settle(action: () => Promise<unknown>): void {
    if (isSettling.current) return;
    isSettling.current = true;
    action()
      .catch(showFailure)
      .finally(() => (isSettling.current = false));
  }

  function take(fields: object | undefined): void {
    settle(() => takeOtherVersion(conflict, fields).then(() => showSaved(fields ? 'Saved' : 'Deleted')));
  }

  return (
    <Card title="Two versions" aria-label={`Two versions: ${subject}`}>
      <Stack gap="xs">
        <Text variant="heading">{subject}</Text>
        <Text variant="detail" tone="quiet">
          {cause}
        </Text>
      </Stack>
      <Version stands lines={kept} />
      <Version lines={other} />
      <Inline>
        {takeLabel && (
          <Button compact variant="secondary" label={takeLabel} onPress={() => take(conflict.other)} />
        )}
        {bothNotes && (
          <Button compact variant="secondary" label="Keep both notes" onPress={() => take(bothNotes)} />
        )}
        <Button
          compact
          variant="secondary"
          label={takeLabel ? 'Leave as it is' : 'Dismiss'}
          onPress={() => settle(() => dismissConflict(conflict))}
        />
      </Inline>
    </Card>
  );
}
