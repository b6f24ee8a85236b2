// The forms as the screens drive them: what they open with, what follows, and what the user touched on top.
import {
  changeDraft,
  correctionDraft,
  datesDraft,
  newPlanDraft,
  planFromDates,
  planFromDraft,
  resumablePause,
  untouchedPlanDraft,
} from '../../src';

const submit = (opening, edit, touched): any =>
  planFromDraft({ ...untouchedPlanDraft(opening, edit, touched), ...touched }, edit);

export const submitNew = (today, touched) => submit(newPlanDraft(today), { kind: 'new' }, touched);

export const submitChange = (plan, today, touched) =>
  submit(changeDraft(plan, today, false), { kind: 'change', plan }, touched);

export const submitCorrection = (plan, index, touched) =>
  submit(correctionDraft(plan, index), { kind: 'correction', plan, index }, touched);

export function submitDates(action, plan, today, touched = {}, edited?): any {
  const edit = { action, plan, pause: action === 'resume' ? resumablePause(plan, today) : edited };
  return planFromDates({ ...datesDraft(edit, today, false), ...touched }, edit);
}
