import type { ReactElement } from 'react';
import { RecordLoader } from '@/components/common/form/RecordLoader';
import { BleedForm } from '@/components/diary/entries/BleedForm';

export default function BleedRoute(): ReactElement {
  return <RecordLoader collection="bleeds" form={BleedForm} />;
}
