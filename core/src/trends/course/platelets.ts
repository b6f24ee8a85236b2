// The platelet chart of Trends, of an import's preview and of the summary.
import { groupBy } from '../../groupBy';
import { formatCount, PLATELET_UNIT, type FieldsOf } from '../../records';
import { dayNumber, dayOf, formatDay, formatWhen, isWithin, timeOf, type DayRange } from '../../time';
import { medicineKey, type Medicine } from '../../medications';
import type { Chart, CountScale, Happening, Lane, Point } from '../chart';
import { dosesAtCounts, type DoseAtCount, type TreatmentRecords } from './dosesAtCount';
import { happeningsIn, type HappeningRecords } from './happenings';
import { byClaimToRoom, treatmentLanes } from './lanes';
import { scaleFor } from './scale';

/** A kind that is left out is not drawn. Records outside the range do no harm. */
export interface CourseRecords extends TreatmentRecords, HappeningRecords {
  platelets?: readonly FieldsOf<'platelets'>[];
}

export interface PlateletOptions {
  range: DayRange;
  today: string;
  reference: number;
  /** Without one, the spread of the counts decides. */
  scale?: CountScale;
  /** Of the counts' plot, without the axis, the lanes and the key. */
  height?: number;
  /** Of medicines. The key names those left out. */
  mostLanes?: number;
  /** The ids of lanes that the user has hidden. */
  hiddenLanes?: readonly string[];
  /** A small picture of a long range, with no table. Medicines share rows, without their amounts. */
  overview?: boolean;
}

export interface PlateletChart extends Chart {
  /** Every medicine of the range, hidden or not. */
  medicines: Pick<Lane, 'id' | 'label'>[];
}

type DatedCount = Point & { when: string };

interface Row {
  at: number;
  when: string;
  count?: Point;
  /** Of a row whose date is vague or lies before the range, so that nothing else can be said of it. */
  only?: Happening;
}

const MINUTE = 1 / 1440;

function positionOf(when: string): number {
  const time = timeOf(when);
  return dayNumber(when) + (time ? (+time.slice(0, 2) * 60 + +time.slice(3)) * MINUTE : 0.5);
}

/** A row for each count, and for each other date on which a bleed or an event began. */
function rowsOf(counts: DatedCount[], happenings: Happening[], range: DayRange): Row[] {
  const [start, end] = [dayNumber(range.from), dayNumber(range.to) + 1];
  const rows: Row[] = counts.map((count) => ({ at: count.at, when: count.when, count }));
  const days = new Set(counts.map(({ when }) => dayOf(when)));
  for (const happening of happenings) {
    const { from, to, when, isVague } = happening;
    if (isVague || from < range.from) {
      const at = isVague ? (Math.max(dayNumber(from), start) + Math.min(dayNumber(to) + 1, end)) / 2 : start;
      rows.push({ at, when, only: happening });
    } else if (!days.has(from)) {
      days.add(from);
      rows.push({ at: positionOf(when), when: from });
    }
  }
  rows.sort((a, b) => a.at - b.at);
  // A row is selected by its position, so no two may share one.
  rows.forEach((row, index) => {
    row.at = Math.max(row.at, (rows[index - 1]?.at ?? -Infinity) + MINUTE);
  });
  return rows;
}

function detailsOf(
  day: string,
  happenings: Happening[],
  doses: DoseAtCount[],
  lastCount?: DatedCount,
): string[] {
  return [
    ...happenings.filter((happening) => isWithin(day, happening)).map(({ words }) => words),
    ...doses.map(({ medicine, detail }) => `${medicine} ${detail}`),
    ...(lastCount ? [`Last count ${formatCount(lastCount)}, on ${formatDay(lastCount.when)}`] : []),
  ];
}

export function plateletChart(records: CourseRecords, options: PlateletOptions): PlateletChart {
  const {
    range,
    today,
    reference,
    overview,
    mostLanes,
    hiddenLanes = [],
    height = overview ? 72 : 176,
  } = options;
  const points = (records.platelets ?? [])
    .filter(({ takenAt }) => isWithin(dayOf(takenAt), range))
    .map(({ takenAt, value, below }) => ({ at: positionOf(takenAt), value, below, when: takenAt }))
    .sort((a, b) => a.at - b.at);
  const scale = options.scale ?? scaleFor(points);

  const everyLane = treatmentLanes(records, range, today);
  const wanted = everyLane.filter(({ id }) => !hiddenLanes.includes(id));
  const leftOut = mostLanes === undefined ? [] : byClaimToRoom(wanted).slice(mostLanes);
  const isShown = (medicine: Medicine): boolean => hiddenLanes.every((id) => id !== medicineKey(medicine));

  const happenings = happeningsIn(records, range, today);
  const rows = overview ? [] : rowsOf(points, happenings, range);
  const dosesAt = dosesAtCounts({
    doses: records.doses,
    plans: records.plans?.filter(isShown),
    pastTreatments: records.pastTreatments?.filter(isShown),
  });
  const details = (index: number): string[] => {
    const row = rows[index];
    if (!row) return [];
    if (row.only) return [row.only.words];
    const lastCount = row.count ? undefined : points.filter(({ at }) => at < row.at).pop();
    return detailsOf(dayOf(row.when), happenings, dosesAt(row.when), lastCount);
  };
  return {
    title: 'Platelets',
    range,
    overview,
    panels: [{ label: PLATELET_UNIT, style: 'readings', points, reference, scale, height }],
    happenings,
    lanes: wanted.filter((lane) => !leftOut.includes(lane)),
    lanesLeftOut: leftOut.map(({ label }) => label),
    medicines: [...groupBy(everyLane, ({ id }) => id)].map(([id, [lane]]) => ({
      id,
      label: lane?.label ?? id,
    })),
    table: {
      columns: ['Date', 'Count'],
      rows: rows.map(({ when, count }) => [
        formatWhen(when),
        count ? `${formatCount(count)} ${PLATELET_UNIT}` : '',
      ]),
      details,
    },
    rowsAt: rows.map(({ at }) => at),
  };
}
