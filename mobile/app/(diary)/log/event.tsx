import type { ReactElement } from 'react';
import { RecordLoader } from '@/components/common/form/RecordLoader';
import { EventForm } from '@/components/diary/entries/EventForm';

export default function EventRoute(): ReactElement {
  return <RecordLoader collection="events" form={EventForm} />;
}
