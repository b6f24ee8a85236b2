import { checkWith, planSchema, refusal, type Checked, type PlanFields } from '../../records';

/** Leaves room for the stamps within the server's limit for one record. */
const PLAN_LIMIT_BYTES = 250 * 1024;

function jsonBytes(value: object): number {
  // Each escape stands for one byte of UTF-8.
  return encodeURI(JSON.stringify(value)).replace(/%../g, '.').length;
}

/** The schema's check, and that the plan can be sent. Its size is refused under `size`, which is no field. */
export function checkPlan(plan: object): Checked<PlanFields> {
  const checked = checkWith(planSchema, plan);
  if (!checked.ok || jsonBytes(checked.value) <= PLAN_LIMIT_BYTES) return checked;
  return refusal({
    size: 'This plan would be too big to sync. Use fewer steps, or end it and carry on in a new plan.',
  });
}
