import type { ReactElement } from 'react';
import { RecordLoader } from '@/components/common/form/RecordLoader';
import { WellbeingForm } from '@/components/diary/entries/WellbeingForm';

export default function WellbeingRoute(): ReactElement {
  return <RecordLoader collection="wellbeing" form={WellbeingForm} />;
}
