import {
  describePlanDates,
  describeRegimen,
  overlappingPlans,
  type TreatmentPlan,
} from '@symptom-diary/core/dosing';
import { planName } from '@symptom-diary/core/medications';
import { localDay } from '@symptom-diary/core/time';
import { readRecords, saveRecord } from '@/stores/diary';
import { confirm } from '../../common/questions';
import { showSaved } from '../../common/toast';

/** Says so first if the plan would newly overlap another for the same medicine. False if the user backed out. */
export async function savePlan(plan: TreatmentPlan, id: string, message: string): Promise<boolean> {
  const plans = await readRecords('plans');
  const before = plans.find((saved) => saved.id === id);
  const known = before ? overlappingPlans(before, plans) : [];
  const other = overlappingPlans({ ...plan, id }, plans).find((overlapping) => !known.includes(overlapping));
  const today = localDay(new Date());
  const isWanted =
    !other ||
    (await confirm({
      title: `This overlaps another ${planName(other)} plan`,
      message: `${describeRegimen(other, today)}. ${describePlanDates(other, today)}. On the days that they share, the diary will show the doses of both.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    }));
  if (!isWanted) return false;
  await saveRecord('plans', plan, id);
  showSaved(message);
  return true;
}
