// The words of a row in a list. Its icon says what kind it is, so the value comes first.
import {
  describeLoggedAmount,
  describeLoggedPlace,
  describeOccasion,
  type DoseLog,
  type TreatmentPlan,
} from '../dosing';
import { planName } from '../medications';
import { DOSE_STATUSES, formatCount, PETECHIAE_EXTENTS, PLATELET_SOURCES, PLATELET_UNIT } from '../records';
import { areaNames, describeEntry, joined, type EntryWords } from './describe';
import type { TimelineItem } from './timeline';

export function entryHeadline(item: Exclude<TimelineItem, { collection: 'doses' }>): EntryWords {
  const { collection, record } = item;
  const { title, detail, note } = describeEntry(collection, record);
  switch (collection) {
    case 'platelets':
      return {
        title: `${formatCount(record)} ${PLATELET_UNIT}`,
        detail: joined(title, PLATELET_SOURCES[record.source]),
        note,
      };
    case 'petechiae':
      return {
        title: `${PETECHIAE_EXTENTS[record.extent]} petechiae`,
        detail: areaNames(record.areas),
        note,
      };
    case 'bleeds':
      return { title: detail, detail: title, note };
    case 'wellbeing':
      return { title: detail, detail: '', note };
    default:
      return { title, detail, note };
  }
}

/** `Eltrombopag 50 mg` and `Taken · Due 08:00`, or `Missed: Eltrombopag` and `Due 08:00`. */
export function doseHeadline(
  log: DoseLog,
  plan: TreatmentPlan | undefined,
  nearbyLogs: readonly DoseLog[] = [],
): EntryWords {
  const name = plan ? planName(plan) : 'Medication dose';
  const medicine = [name, describeLoggedAmount(log, plan)].filter(Boolean).join(' ');
  const status = DOSE_STATUSES[log.status];
  const detail = joined(describeLoggedPlace(log), describeOccasion(log, plan, nearbyLogs));
  return log.status === 'taken'
    ? { title: medicine, detail: joined(status, detail), note: log.note }
    : { title: `${status}: ${medicine}`, detail, note: log.note };
}
