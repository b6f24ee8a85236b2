// A part is what merges as one: a field, fields that only make sense together, or one step or pause of a plan.
import { joinPauses } from '../dosing/planClock';
import type { PlanFields, Regimen } from '../records';
import { sameFields } from './sameFields';
import type { Target } from './types';

type Fields = Record<string, unknown>;
type Dated = { from: string };

/** Each part's own fields, by its name. */
export type Parts = Map<string, Fields>;

const REGIMEN: Record<keyof Regimen, 'regimen'> = {
  dose: 'regimen',
  unit: 'regimen',
  route: 'regimen',
  scheduleType: 'regimen',
  times: 'regimen',
  intervalDays: 'regimen',
  weekdays: 'regimen',
  cycle: 'regimen',
  alternateDose: 'regimen',
  amounts: 'regimen',
};

/** The part that a field belongs to. A field not named here is a part by itself. */
const PART_OF: Partial<Record<Target, Record<string, string>>> = {
  profile: { diagnosisMonth: 'diagnosisYear' },
  platelets: { below: 'value' },
  bleeds: { ongoing: 'durationMin', lastDay: 'durationMin' },
  events: { endDate: 'date' },
  pastTreatments: { medicationCode: 'medicine', customName: 'medicine', endDate: 'date' },
  plans: {
    ...REGIMEN,
    medicationCode: 'medicine',
    customName: 'medicine',
    form: 'medicine',
    chemblId: 'medicine',
    // Apart from `endDate`, so that shifting a taper cannot revive an ended plan.
    endedAt: 'status',
  },
  doses: {
    // Only a dose that was taken has an amount.
    status: 'amount',
    unit: 'amount',
    planId: 'dueDose',
    scheduledDate: 'dueDose',
    scheduledTime: 'dueDose',
  },
};

const DATED_LISTS = ['changes', 'pauses'] as const;

function isDatedList(target: Target, field: string): boolean {
  return target === 'plans' && DATED_LISTS.some((list) => list === field);
}

const SET_BY_THE_APP = ['onboardedAt', 'notificationId', 'importedAt', 'importedAs'];

/** Whether a person entered it. A clash in anything else is settled without a word. */
export function isTyped(target: Target, part?: string): boolean {
  return target !== 'activity' && target !== 'exports' && !SET_BY_THE_APP.includes(part ?? '');
}

export function toParts(target: Target, fields: object = {}): Parts {
  const parts: Parts = new Map();
  for (const [field, value] of Object.entries(fields)) {
    if (value === undefined) continue;
    if (isDatedList(target, field)) {
      for (const item of value as Dated[]) {
        const part = `${field}.${item.from}`;
        // The schema lets two pauses begin on one day.
        const sameDay = (parts.get(part)?.[field] ?? []) as Dated[];
        parts.set(part, { [field]: [...sameDay, item] });
      }
    } else {
      const part = PART_OF[target]?.[field] ?? field;
      parts.set(part, { ...parts.get(part), [field]: value });
    }
  }
  return parts;
}

export function partNames(...all: Parts[]): string[] {
  return [...new Set(all.flatMap((parts) => [...parts.keys()]))];
}

export function differingParts(a: Parts, b: Parts): string[] {
  return partNames(a, b).filter((part) => !sameFields(a.get(part), b.get(part)));
}

/** `fields` with the named parts as `donor` has them. */
export function withParts(target: Target, fields: object, donor: object, taken: string[]): object {
  if (taken.length === 0) return fields;
  const [own, given] = [toParts(target, fields), toParts(target, donor)];
  const isTaken = new Set(taken);
  if (differingParts(own, given).every((part) => isTaken.has(part))) return donor;

  const mixed: Fields = {};
  // Sorted by name, steps and pauses come in date order.
  for (const part of partNames(own, given).sort()) {
    for (const [field, value] of Object.entries((isTaken.has(part) ? given : own).get(part) ?? {})) {
      mixed[field] = isDatedList(target, field) ? [mixed[field] ?? [], value].flat() : value;
    }
  }
  if (target !== 'plans') return mixed;
  const takesPause = taken.some((part) => part.startsWith('pauses.'));
  const pauses = takesPause ? joinPauses((mixed as PlanFields).pauses ?? []) : (fields as PlanFields).pauses;
  return { ...mixed, pauses };
}
