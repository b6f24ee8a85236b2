import type { ReactElement } from 'react';
import { RecordLoader } from '@/components/common/form/RecordLoader';
import { EditPlanScreen } from '@/components/treatments/form/PlanFormScreens';

export default function EditPlanRoute(): ReactElement {
  return <RecordLoader collection="plans" form={EditPlanScreen} />;
}
