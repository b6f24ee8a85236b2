import type { ReactElement } from 'react';
import { DraftScope } from '@/components/common/form/DraftScope';
import { ProfileScreen } from '@/components/account/profile/ProfileScreen';

export default function ProfileRoute(): ReactElement {
  return (
    <DraftScope>
      <ProfileScreen />
    </DraftScope>
  );
}
