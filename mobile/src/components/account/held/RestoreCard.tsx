import { COLLECTIONS, RECORD_TYPES } from '@symptom-diary/core/records';
import { countOf } from '@symptom-diary/core/time';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useSyncStatus } from '@/hooks/sync';
import { countHeldCopy, restoreHeldCopy, type HeldCounts } from '@/stores/heldCopies';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Skeleton } from '@/components/common/Skeleton';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { messageOf, showSaved } from '@/components/common/toast';

function Counts({ counts }: { counts: HeldCounts }): ReactElement {
  const held = COLLECTIONS.filter((name) => counts[name] > 0);
  return (
    <Stack gap="xs">
      {held.map((name) => (
        <Text key={name} variant="strong">
          {countOf(counts[name], RECORD_TYPES[name].one, RECORD_TYPES[name].many)}
        </Text>
      ))}
      {held.length === 0 && <Text variant="strong">No entries</Text>}
      <Text tone="quiet">
        Restoring adds what this account lacks, with your profile and settings. What you deleted stays
        deleted.
      </Text>
    </Stack>
  );
}

/** Shows no count and no offer until the server has said that the copy's account was not deleted. */
export function RestoreCard({ id, children }: { id: string; children?: ReactNode }): ReactElement {
  const [{ counts, problem }, setFound] = useState<{ counts?: HeldCounts; problem?: string }>({});
  const [tries, setTries] = useState(0);
  const [isRestoring, setIsRestoring] = useState(false);
  const online = useSyncStatus((status) => status.online);

  useEffect(() => {
    let isCurrent = true;
    countHeldCopy(id).then(
      (counted) => isCurrent && setFound({ counts: counted }),
      (error) => isCurrent && setFound({ problem: messageOf(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [id, tries, online]);

  function tryAgain(): void {
    setFound({});
    setTries(tries + 1);
  }

  async function restore(): Promise<void> {
    setIsRestoring(true);
    setFound({ counts });
    try {
      if (await restoreHeldCopy(id)) showSaved('Entries restored');
    } catch (error) {
      setFound({ counts, problem: messageOf(error) });
    }
    setIsRestoring(false);
  }

  return (
    <Card title="Held on this device">
      {counts && <Counts counts={counts} />}
      {!counts && !problem && <Skeleton rows={3} height={20} />}
      {!!problem && <Notice tone="danger" title="The diary is still held" message={problem} />}
      {counts && <Button label="Restore entries" busy={isRestoring} onPress={() => void restore()} />}
      {!counts && !!problem && <Button variant="secondary" label="Try again" onPress={tryAgain} />}
      {!isRestoring && children}
    </Card>
  );
}
