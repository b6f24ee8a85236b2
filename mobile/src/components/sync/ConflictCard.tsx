import { describeConflict, stillStands, withBothNotes } from '@symptom-diary/core/conflicts';
import { useRef, type ReactElement } from 'react';
import { useStanding } from '@/hooks/conflicts';
import { usePlans } from '@/hooks/records';
import { dismissConflict, takeOtherVersion, type Conflict } from '@/stores/diary';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useIsArriving } from '@/components/common/slips';
import { Inline, Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { showFailure, showSaved } from '@/components/common/toast';
import { Version } from './Version';

export function ConflictCard({ conflict }: { conflict: Conflict }): ReactElement {
  const plans = usePlans();
  const { subject, cause, kept, other, takeLabel } = describeConflict(conflict, plans);
  const standing = useStanding(conflict);
  const stands = standing === undefined || stillStands(conflict, standing, plans);
  const button = { compact: true, variant: 'secondary', disabled: useIsArriving() } as const;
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
      <Version
        name={stands ? 'In your diary now' : 'Kept then, but changed since'}
        stands={stands}
        lines={kept}
      />
      <Version name="The other version" lines={other} />
      <Inline>
        {takeLabel && <Button {...button} label={takeLabel} onPress={() => take(conflict.other)} />}
        {bothNotes && <Button {...button} label="Keep both notes" onPress={() => take(bothNotes)} />}
        <Button
          {...button}
          label={takeLabel ? 'Leave as it is' : 'Dismiss'}
          onPress={() => settle(() => dismissConflict(conflict))}
        />
      </Inline>
    </Card>
  );
}
