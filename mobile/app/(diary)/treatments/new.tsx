import type { ReactElement } from 'react';
import { DraftScope } from '@/components/common/form/DraftScope';
import { NewPlanScreen } from '@/components/treatments/form/PlanFormScreens';

export default function NewPlanRoute(): ReactElement {
  return (
    <DraftScope>
      <NewPlanScreen />
    </DraftScope>
  );
}
