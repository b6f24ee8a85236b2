import { describeDoseCount, describeEndReason } from '@symptom-diary/core/dosing';
import { formatPartialDates } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import type { Entry } from '@/hooks/records';
import { CourseRow } from '../CourseRow';
import { openPastTreatment } from '../links';

interface PastTreatmentRowProps {
  course: Entry<'pastTreatments'>;
  underName?: boolean;
}

export function PastTreatmentRow({ course, underName }: PastTreatmentRowProps): ReactElement {
  return (
    <CourseRow
      course={course}
      underName={underName}
      dates={formatPartialDates(course.date, course.endDate)}
      detail={[describeDoseCount(course), course.outcome].filter(Boolean).join(' · ')}
      reason={describeEndReason(course)}
      onPress={() => openPastTreatment(course.id)}
    />
  );
}
