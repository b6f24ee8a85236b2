import type { ReactElement } from 'react';
import { useConflicts } from '@/hooks/conflicts';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { ConflictCard } from './ConflictCard';

const MOST_SHOWN = 30;

export function ConflictsScreen(): ReactElement {
  const conflicts = useConflicts();
  return (
    <Screen title="Changes to check">
      {conflicts.length === 0 && (
        <EmptyPrompt
          icon="checkmark"
          title="Nothing to check"
          message="If two devices change the same thing, both versions are shown here."
        />
      )}
      {conflicts.slice(0, MOST_SHOWN).map((conflict, place) => (
        // A card that moves up arrives anew.
        <ConflictCard key={`${place}/${conflict.key}`} conflict={conflict} />
      ))}
      {conflicts.length > MOST_SHOWN && (
        <Text centred tone="quiet">
          {`${conflicts.length - MOST_SHOWN} more will follow as you check these.`}
        </Text>
      )}
    </Screen>
  );
}
