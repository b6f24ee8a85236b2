import type { ReactElement } from 'react';
import { DraftScope } from '@/components/common/form/DraftScope';
import { GroupTimeScreen } from '@/components/treatments/doses/GroupTimeScreen';

export default function GroupTimeRoute(): ReactElement {
  return (
    <DraftScope>
      <GroupTimeScreen />
    </DraftScope>
  );
}
