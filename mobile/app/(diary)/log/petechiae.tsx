import type { ReactElement } from 'react';
import { RecordLoader } from '@/components/common/form/RecordLoader';
import { PetechiaeForm } from '@/components/diary/entries/PetechiaeForm';

export default function PetechiaeRoute(): ReactElement {
  return <RecordLoader collection="petechiae" form={PetechiaeForm} />;
}
