import { BLEED_SEVERITIES, compareCounts, formatCount, PLATELET_UNIT, type RecordOf } from '../records';
import { dayOf, formatDay } from '../time';
import { entriesOf, type SummaryRequest } from './request';

export interface Figure {
  label: string;
  value: string;
  unit: string;
  detail: string;
}

function countFigure(label: string, count: RecordOf<'platelets'>): Figure {
  return { label, value: formatCount(count), unit: PLATELET_UNIT, detail: formatDay(dayOf(count.takenAt)) };
}

/** Of equal counts, the later one is shown. */
function plateletFigures(readings: RecordOf<'platelets'>[]): Figure[] {
  const latest = readings.at(-1);
  if (!latest) return [];
  const lowest = readings.reduce((least, reading) => (compareCounts(reading, least) <= 0 ? reading : least));
  const highest = readings.reduce((most, reading) => (compareCounts(reading, most) >= 0 ? reading : most));
  return [
    countFigure('Latest count', latest),
    countFigure('Lowest count', lowest),
    countFigure('Highest count', highest),
  ];
}

function bleedFigure(bleeds: RecordOf<'bleeds'>[]): Figure {
  const bySeverity = Object.keys(BLEED_SEVERITIES).flatMap((severity) => {
    const count = bleeds.filter((bleed) => bleed.severity === severity).length;
    return count > 0 ? `${count}\u00A0${severity}` : [];
  });
  return {
    label: 'Bleeds',
    value: String(bleeds.length),
    unit: 'recorded',
    detail: bySeverity.reverse().join(', '),
  };
}

export function keyFigures(request: SummaryRequest): Figure[] {
  return [
    ...(request.sections.includes('platelets') ? plateletFigures(entriesOf(request, 'platelets')) : []),
    ...(request.sections.includes('bleeds') ? [bleedFigure(entriesOf(request, 'bleeds'))] : []),
  ];
}
