import type { ReactElement } from 'react';
import { RecordLoader } from '@/components/common/form/RecordLoader';
import { FillDaysScreen } from '@/components/treatments/page/FillDaysScreen';

export default function FillDaysRoute(): ReactElement {
  return <RecordLoader collection="plans" form={FillDaysScreen} />;
}
