import type { ReactElement } from 'react';
import { RecordLoader } from '@/components/common/form/RecordLoader';
import { PlateletForm } from '@/components/diary/entries/PlateletForm';

export default function PlateletRoute(): ReactElement {
  return <RecordLoader collection="platelets" form={PlateletForm} />;
}
