import type { MedicineHistory } from '@symptom-diary/core/dosing';
import { countOf } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import type { Entry } from '@/hooks/records';
import { Card } from '@/components/common/Card';
import { PagedRows } from '@/components/common/PagedRows';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { PlanRow } from '../PlanRow';
import { PastTreatmentRow } from './PastTreatmentRow';

type History = MedicineHistory<Entry<'plans'>, Entry<'pastTreatments'>>;

const MEDICINES_AT_FIRST = 12;
const COURSES_AT_FIRST = 5;

function Courses({ name, courses, today }: History & { today: string }): ReactElement {
  const underName = courses.length > 1;

  function rowOf({ collection, record }: History['courses'][number]): ReactElement {
    if (collection === 'plans')
      return <PlanRow key={record.id} plan={record} today={today} underName={underName} />;
    return <PastTreatmentRow key={record.id} course={record} underName={underName} />;
  }

  if (!underName) return <>{courses.map(rowOf)}</>;
  const count = (
    <Text variant="caption" tone="quiet">
      {countOf(courses.length, 'course')}
    </Text>
  );
  return (
    <Card title={name} aside={count}>
      <PagedRows rows={courses} firstPage={COURSES_AT_FIRST}>
        {(shown) => shown.map(rowOf)}
      </PagedRows>
    </Card>
  );
}

export function PastList({ medicines, today }: { medicines: History[]; today: string }): ReactElement {
  return (
    <Section label="Past">
      <PagedRows rows={medicines} firstPage={MEDICINES_AT_FIRST}>
        {(shown) => shown.map((medicine) => <Courses key={medicine.name} {...medicine} today={today} />)}
      </PagedRows>
    </Section>
  );
}
