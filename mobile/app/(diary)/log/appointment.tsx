import type { ReactElement } from 'react';
import { RecordLoader } from '@/components/common/form/RecordLoader';
import { AppointmentForm } from '@/components/diary/appointments/AppointmentForm';

export default function AppointmentRoute(): ReactElement {
  return <RecordLoader collection="appointments" form={AppointmentForm} />;
}
