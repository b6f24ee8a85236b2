import type { ReactElement } from 'react';
import { RecordLoader } from '@/components/common/form/RecordLoader';
import { PlanNotesForm } from '@/components/treatments/form/PlanNotesForm';

export default function PlanNotesRoute(): ReactElement {
  return <RecordLoader collection="plans" form={PlanNotesForm} />;
}
