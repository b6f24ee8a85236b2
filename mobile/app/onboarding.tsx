import type { ReactElement } from 'react';
import { DraftScope } from '@/components/common/form/DraftScope';
import { OnboardingScreen } from '@/components/account/profile/OnboardingScreen';

export default function OnboardingRoute(): ReactElement {
  return (
    <DraftScope>
      <OnboardingScreen />
    </DraftScope>
  );
}
