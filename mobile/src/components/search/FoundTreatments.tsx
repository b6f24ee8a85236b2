import { recordDay } from '@symptom-diary/core/records';
import type { ReactElement } from 'react';
import type { Found } from '@/hooks/search';
import { PagedRows } from '@/components/common/PagedRows';
import { Section } from '@/components/common/Section';
import { PastTreatmentRow } from '@/components/treatments/past/PastTreatmentRow';
import { PlanRow } from '@/components/treatments/PlanRow';

/** Few, so that the entries begin on the first screen. */
const COURSES_ABOVE_ENTRIES = 2;
const COURSES_ALONE = 8;

export function FoundTreatments({ found, today }: { found: Found; today: string }): ReactElement {
  const courses = [
    ...found.plans.map((plan) => ({
      day: recordDay('plans', plan),
      row: <PlanRow key={plan.id} plan={plan} today={today} withNote />,
    })),
    ...found.pastTreatments.map((course) => ({
      day: recordDay('pastTreatments', course),
      row: <PastTreatmentRow key={course.id} course={course} />,
    })),
  ].sort((a, b) => Number(a.day < b.day) - Number(a.day > b.day));
  return (
    <Section label="Treatments">
      <PagedRows rows={courses} firstPage={found.entryCount > 0 ? COURSES_ABOVE_ENTRIES : COURSES_ALONE}>
        {(shown) => shown.map(({ row }) => row)}
      </PagedRows>
    </Section>
  );
}
