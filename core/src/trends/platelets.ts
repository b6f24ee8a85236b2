import type { DoseLog, PastTreatment, TreatmentPlan } from '../dosing';
import { formatCount, PLATELET_UNIT, recordDay, type FieldsOf } from '../records';
import { dayNumber, formatWhen, isWithin, timeOf, type DayRange } from '../time';
import type { Chart } from './chart';
import { treatmentLanes } from './lanes';

/** A kind that is left out is not drawn. Records outside the range do no harm. */
export interface CourseRecords {
  platelets?: readonly FieldsOf<'platelets'>[];
  plans?: readonly TreatmentPlan[];
  /** Those made in `withDosesBefore(range)` and those that answer the range's doses. One may be there twice. */
  doses?: readonly DoseLog[];
  pastTreatments?: readonly PastTreatment[];
  bleeds?: readonly FieldsOf<'bleeds'>[];
  events?: readonly FieldsOf<'events'>[];
}

export interface PlateletOptions {
  range: DayRange;
  today: string;
  reference: number;
  /** Of the counts' plot, without the axis and the lanes. */
  height?: number;
  /** Of medicines. The key names those left out. */
  mostLanes?: number;
  /** A small picture of a long range. */
  overview?: boolean;
}

function positionOf(when: string): number {
  const time = timeOf(when);
  return dayNumber(when) + (time ? (+time.slice(0, 2) * 60 + +time.slice(3)) / 1440 : 0.5);
}

export function plateletChart(records: CourseRecords, options: PlateletOptions): Chart {
  const { range, today, reference, overview, mostLanes, height = overview ? 56 : 168 } = options;
  const points = (records.platelets ?? [])
    .filter((reading) => isWithin(recordDay('platelets', reading), range))
    .map(({ takenAt, value, below }) => ({ at: positionOf(takenAt), value, below, takenAt }))
    .sort((a, b) => a.at - b.at);
  return {
    title: 'Platelets',
    range,
    panels: [{ label: PLATELET_UNIT, style: 'readings', points, reference, height }],
    lanes: treatmentLanes(records.plans ?? [], records.doses ?? [], range, today).slice(0, mostLanes),
    table: {
      columns: ['Date', 'Count'],
      rows: points.map((point) => [formatWhen(point.takenAt), `${formatCount(point)} ${PLATELET_UNIT}`]),
    },
    rowsAt: points.map(({ at }) => at),
  };
}
