import type { ReactElement } from 'react';
import { RecordLoader } from '@/components/common/form/RecordLoader';
import { PastTreatmentForm } from '@/components/treatments/past/PastTreatmentForm';

export default function PastTreatmentRoute(): ReactElement {
  return <RecordLoader collection="pastTreatments" form={PastTreatmentForm} />;
}
