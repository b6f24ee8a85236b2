import type { ReactElement } from 'react';
import { RecordLoader } from '@/components/common/form/RecordLoader';
import { DoseFormScreen } from '@/components/treatments/doses/DoseFormScreen';

export default function DoseRoute(): ReactElement {
  return <RecordLoader collection="doses" form={DoseFormScreen} />;
}
