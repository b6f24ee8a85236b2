// What the plan form opens with, and what its untouched fields hold as the others are filled in.
import { findMedication, planName, USUAL_ROUTES, type Medicine } from '../../medications';
import { addDays, daysBetween, isDay, weekdayOf } from '../../time';
import { editInEffect, shownEnd, stepChangedOn, type PlanDraft, type PlanEdit } from './planQuestions';
import { regimenDraft } from './regimenDraft';
import { latestDay, stepOn, stepsOf, storedSteps } from '../steps';
import type { TreatmentPlan } from '../types';

const UNANSWERED = { anchor: '', endDate: '', note: '', carry: true, laterChoice: undefined, laterDate: '' };

export function newPlanDraft(today: string): PlanDraft {
  const blank = regimenDraft({ unit: '', route: '', scheduleType: 'daily', times: [] });
  return { ...blank, ...UNANSWERED, pattern: 'same', from: today };
}

/** The unit and route that go with a medicine. The list holds no amounts. */
export function medicineDefaults(medicine: Medicine): Pick<PlanDraft, 'medicine' | 'unit' | 'route'> {
  const listed = findMedication(medicine.medicationCode);
  return {
    medicine,
    unit: listed?.defaultUnit ?? 'mg',
    route: listed?.defaultRoute ?? USUAL_ROUTES[medicine.form ?? 'oral'],
  };
}

function medicineOf({ medicationCode, customName, form, chemblId }: Medicine = {}): Medicine {
  return { medicationCode, customName, form, chemblId };
}

export function chosenMedicine({
  medicine,
  form,
}: Pick<PlanDraft, 'medicine' | 'form'>): Medicine | undefined {
  if (medicine?.medicationCode) return medicineOf(medicine);
  return medicine?.customName ? { ...medicineOf(medicine), form: form ?? medicine.form } : undefined;
}

/** A row for each amount as it was planned, if they only ever fell. */
function taperRowsOf(plan: TreatmentPlan): PlanDraft['taper'] | undefined {
  const steps = storedSteps(plan).filter(
    ({ from, regimen }, at, all) =>
      from <= (plan.endDate ?? from) && regimen.dose !== all[at - 1]?.regimen.dose,
  );
  const falls = steps.every(
    ({ regimen: { dose } }, at) => dose && dose < (steps[at - 1]?.regimen.dose ?? Infinity),
  );
  // One reduction that carries on is a change of amount, not a taper.
  if (steps.length < (plan.endDate ? 2 : 3) || !falls) return undefined;
  return steps.map(({ from }, at) => {
    const next = steps[at + 1]?.from ?? (plan.endDate && addDays(plan.endDate, 1));
    return { dose: '', days: next ? String(daysBetween(from, next)) : '' };
  });
}

/** The same medicine, schedule and taper steps from today. The amounts start empty, as in any new plan. */
export function startAgainDraft(plan: TreatmentPlan, today: string): PlanDraft {
  const draft = regimenDraft(stepOn(plan, today).regimen);
  const taper = taperRowsOf(plan);
  return {
    ...draft,
    ...UNANSWERED,
    ...(taper && { pattern: 'taper', taper }),
    medicine: medicineOf(plan),
    from: today,
    dose: '',
    alternateDose: '',
    exceptions: draft.exceptions.map((exception) => ({ ...exception, dose: '' })),
  };
}

/** Today is offered unless it already has a log, which a change from today would seem to contradict. */
export function changeDraft(plan: TreatmentPlan, today: string, hasLogToday: boolean): PlanDraft {
  if (editInEffect({ kind: 'change', plan }).kind === 'correction') return correctionDraft(plan, 0);
  const from = latestDay(plan.startDate, hasLogToday ? addDays(today, 1) : today);
  return {
    ...regimenDraft(stepChangedOn(plan, from).regimen),
    ...UNANSWERED,
    medicine: medicineOf(plan),
    from,
  };
}

export function correctionDraft(plan: TreatmentPlan, index: number): PlanDraft {
  const steps = stepsOf(plan);
  const { regimen, from, anchor } = steps[index] ?? steps[0];
  return {
    ...regimenDraft(regimen),
    ...UNANSWERED,
    medicine: medicineOf(plan),
    from,
    anchor: plan.changes?.[index - 1]?.anchor ? anchor : '',
    endDate: shownEnd(plan),
  };
}

type Touched = Partial<PlanDraft>;

function followingDate(opening: PlanDraft, edit: PlanEdit, { from }: Touched): Touched {
  if (!from || !isDay(from)) return {};
  if (edit.kind === 'change') return regimenDraft(stepChangedOn(edit.plan, from).regimen);
  return opening.anchor ? { anchor: addDays(opening.anchor, daysBetween(opening.from, from)) } : {};
}

function followingNextDose({ weekdays }: PlanDraft, { anchor }: Touched): Touched {
  return weekdays?.length === 1 && anchor && isDay(anchor) ? { weekdays: [weekdayOf(anchor)] } : {};
}

function followingMedicine(draft: PlanDraft, edit: PlanEdit, touched: Touched): Touched {
  const form = touched.form ?? (touched.scheduleType === 'oneOffInfusion' ? 'infusion' : undefined);
  const [before, medicine] = [
    draft.medicine,
    chosenMedicine({ medicine: touched.medicine ?? draft.medicine, form }),
  ];
  if (!medicine) return {};
  const { unit, route } = medicineDefaults(medicine);
  if (before && before.medicationCode === medicine.medicationCode) {
    // A corrected spelling is the same medicine, in the same form.
    const kept = edit.kind === 'new' && planName(before) !== planName(medicine) ? medicine.form : before.form;
    return {
      form: edit.kind === 'change' ? kept : (form ?? kept),
      ...(!medicine.medicationCode && (form ?? kept) !== before.form && { route }),
    };
  }
  // Saved amounts were entered in the old unit, and only the user knows which of the two is right.
  return { form, route, unit: edit.kind === 'new' || unit === draft.unit ? unit : '' };
}

/** What the fields that the user has not touched hold, given those that they have. */
export function untouchedPlanDraft(opening: PlanDraft, edit: PlanEdit, touched: Touched): PlanDraft {
  const dated = { ...opening, ...followingDate(opening, editInEffect(edit), touched) };
  return { ...dated, ...followingNextDose(dated, touched), ...followingMedicine(dated, edit, touched) };
}
