import {
  describePlan,
  describePlanDates,
  overlappingPlans,
  planChanges,
  type TreatmentPlan,
} from '@symptom-diary/core/dosing';
import { planName } from '@symptom-diary/core/medications';
import { countOf, localDay } from '@symptom-diary/core/time';
import { readRecords, saveRecord, type Entry } from '@/stores/diary';
import { confirm } from '@/components/common/questions';
import { showSaved } from '@/components/common/toast';

interface PlanSave {
  id: string;
  /** The saved plan that the edit was made from. */
  base?: Entry<'plans'>;
  message: string;
}

/** Says so first if the plan would newly overlap another for the same medicine. False if the user backed out. */
export async function savePlan(plan: TreatmentPlan, { id, base, message }: PlanSave): Promise<boolean> {
  const plans = await readRecords('plans');
  const before = plans.find((saved) => saved.id === id);
  const known = before ? overlappingPlans(before, plans) : [];
  const other = overlappingPlans({ ...plan, id }, plans).find((overlapping) => !known.includes(overlapping));
  const today = localDay(new Date());
  const isWanted =
    !other ||
    (await confirm({
      title: `This overlaps another ${planName(other)} plan`,
      message: `${describePlan(other, today)}. ${describePlanDates(other, today)}. Shared days will show the doses of both.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    }));
  if (!isWanted) return false;
  await saveRecord('plans', plan, id, base ?? null);
  showSaved(message);
  return true;
}

const REMOVALS = {
  change: { effect: 'The step before it carries on instead. Every log is kept.', done: 'Change removed' },
  pause: { effect: 'The plan will be as if it had not been entered.', done: 'Pause removed' },
};

const CHANGES_IN_A_DIALOG = 4;

/** Asks first, saying what the removal changes. False if the user backed out. */
export async function removeFromPlan(
  part: keyof typeof REMOVALS,
  base: Entry<'plans'>,
  without: TreatmentPlan,
): Promise<boolean> {
  const { effect, done } = REMOVALS[part];
  const changes = planChanges(base, without).map(
    ({ subject, before, after }) => `${subject}: ${before} → ${after}`,
  );
  const unlisted = changes.splice(CHANGES_IN_A_DIALOG).length;
  const sure = await confirm({
    title: `Remove this ${part}?`,
    message: [effect, ...changes, ...(unlisted > 0 ? [`And ${countOf(unlisted, 'later change')}`] : [])].join(
      '\n',
    ),
    confirmLabel: 'Remove',
    destructive: true,
  });
  return sure && savePlan(without, { id: base.id, base, message: done });
}
