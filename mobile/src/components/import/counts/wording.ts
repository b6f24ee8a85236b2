import { daysOfCounts } from '@symptom-diary/core/import';
import { compareCounts, formatCount, PLATELET_UNIT, type FieldsOf } from '@symptom-diary/core/records';
import { formatDay } from '@symptom-diary/core/time';

export type Count = FieldsOf<'platelets'>;

function fromTo(first: string, last: string): string {
  return first === last ? first : `${first} to ${last}`;
}

/** `<5 ×10⁹/L on 3 May 2021` */
export function describeCount(count: Count): string {
  return `${formatCount(count)} ${PLATELET_UNIT} on ${formatDay(count.takenAt)}`;
}

/** The span of the days and of the values, where a wrong order or unit shows at a glance. */
export function describeSpan(counts: readonly Count[]): string {
  const { from, to } = daysOfCounts(counts);
  const byValue = [...counts].sort(compareCounts);
  const values = fromTo(formatCount(byValue[0]!), formatCount(byValue.at(-1)!));
  return `${fromTo(formatDay(from), formatDay(to))} · ${values} ${PLATELET_UNIT}`;
}
