import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { checkWith, dueDoses, planSchema } from '../../src';

export const PLAN_ID = '00000000-0000-4000-8000-000000000001';
export const JUNE = { from: '2026-06-01', to: '2026-06-30' };
export const YEAR = { from: '2026-01-01', to: '2026-12-31' };

export const regimen = (fields = {}): any => ({
  dose: 50,
  unit: 'mg',
  route: 'oral',
  scheduleType: 'daily',
  times: ['08:00'],
  ...fields,
});

export const planInput = (fields = {}): any => ({
  ...regimen(),
  medicationCode: 'prednisolone-oral',
  startDate: '2026-06-01',
  ...fields,
});

/** Whatever a test makes or edits has to pass the schema too. */
export function valid(plan): any {
  const checked = checkWith(planSchema, plan);
  if (!checked.ok) throw new Error(JSON.stringify(checked.fields));
  return { ...checked.value, id: PLAN_ID, createdAt: plan.createdAt };
}

export const makePlan = (fields = {}) => valid(planInput(fields));

export const makeLog = (scheduledDate, scheduledTime = '08:00', fields = {}): any => ({
  id: randomUUID(),
  planId: PLAN_ID,
  status: 'taken',
  at: `${scheduledDate}T${scheduledTime}:00+00:00`,
  amount: 50,
  unit: 'mg',
  scheduledDate,
  scheduledTime,
  ...fields,
});

export const extraLog = (at, fields = {}) =>
  makeLog(undefined, '', { at, scheduledTime: undefined, ...fields });

export const oneDay = (day) => ({ from: day, to: day });

export const dosesOf = (plan, range = YEAR) => dueDoses(plan, [], range, '2026-06-01');

/** As `MM-DD`. */
export const daysOf = (plan, range = YEAR) => dosesOf(plan, range).map(({ date }) => date.slice(5));

/** Jest cannot change its own zone, so the function runs in another process. It must use only its arguments. */
export function inZone(zone: string, run: (core, input) => unknown, input = {}) {
  const core = JSON.stringify(join(__dirname, '../../src/index.ts'));
  const script = `JSON.stringify((${run})(require(${core}), ${JSON.stringify(input)}))`;
  const output = execFileSync(
    process.execPath,
    ['--require', require.resolve('tsx/cjs'), '--print', script],
    {
      env: { ...process.env, TZ: zone },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}
