import type { ReactElement } from 'react';
import { RecordLoader } from '@/components/common/form/RecordLoader';
import { PlanDatesScreen } from '@/components/treatments/form/PlanDatesScreen';

export default function PlanDatesRoute(): ReactElement {
  return <RecordLoader collection="plans" form={PlanDatesScreen} />;
}
