import {
  describePlan,
  describePlanDates,
  overlappingPlans,
  type TreatmentPlan,
} from '@symptom-diary/core/dosing';
import { planName } from '@symptom-diary/core/medications';
import { localDay } from '@symptom-diary/core/time';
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
      message: `${describePlan(other, today)}. ${describePlanDates(other, today)}. On the days that they share, the diary will show the doses of both.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    }));
  if (!isWanted) return false;
  await saveRecord('plans', plan, id, base ?? null);
  showSaved(message);
  return true;
}
