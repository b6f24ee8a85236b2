import type { ReactElement } from 'react';
import { useAccount } from '@/stores/account';
import { DeletionElsewhere } from './DeletionElsewhere';
import { DeletionUnfinished } from './DeletionUnfinished';

export function DeletionProgress(): ReactElement {
  const deletionTyped = useAccount((account) => account.deletionTyped);
  return deletionTyped ? <DeletionUnfinished /> : <DeletionElsewhere />;
}
