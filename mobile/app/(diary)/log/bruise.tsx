import type { ReactElement } from 'react';
import { RecordLoader } from '@/components/common/form/RecordLoader';
import { BruiseForm } from '@/components/diary/entries/BruiseForm';

export default function BruiseRoute(): ReactElement {
  return <RecordLoader collection="bruises" form={BruiseForm} />;
}
