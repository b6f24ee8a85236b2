import { countOf } from '@symptom-diary/core/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useConflicts } from '@/hooks/conflicts';
import { Row } from '@/components/common/Row';
import { ConflictCard } from './ConflictCard';

/** For Today: one conflict in full, and a way to the rest. */
export function FirstConflict(): ReactElement | null {
  const [first, ...rest] = useConflicts();
  if (!first) return null;
  return (
    <>
      <ConflictCard key={first.key} conflict={first} />
      {rest.length > 0 && (
        <Row
          icon="alert-circle-outline"
          title={`${countOf(rest.length, 'more change')} to check`}
          onPress={() => router.navigate('/conflicts')}
        />
      )}
    </>
  );
}
