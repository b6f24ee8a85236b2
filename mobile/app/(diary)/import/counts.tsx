import type { ReactElement } from 'react';
import { DraftScope } from '@/components/common/form/DraftScope';
import { ImportCountsScreen } from '@/components/import/counts/ImportCountsScreen';

export default function ImportCountsRoute(): ReactElement {
  return (
    <DraftScope>
      <ImportCountsScreen />
    </DraftScope>
  );
}
