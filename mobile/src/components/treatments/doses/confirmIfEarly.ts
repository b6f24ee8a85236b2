import {
  describeEarlyLog,
  dueHoursAfter,
  hasSameTimes,
  recentDays,
  type TimedLog,
} from '@symptom-diary/core/dosing';
import { dayOf, localDay } from '@symptom-diary/core/time';
import type { Entry } from '@/hooks/records';
import { readDoseLogs } from '@/stores/diary';
import { confirm } from '@/components/common/questions';

/** Whether to save logs that share their times. It asks if they are hours early, unless they were so before this edit. */
export async function confirmIfEarly(logs: TimedLog<Entry<'doses'>>[]): Promise<boolean> {
  const log = logs.find(({ fields, opened }) => !opened || !hasSameTimes(fields, opened));
  const due = log && dueHoursAfter(log.fields);
  if (!due) return true;
  const { at } = log.fields;
  const nearby = await readDoseLogs({ from: recentDays(dayOf(at)).from, to: localDay(due) });
  const earlier = nearby.filter(({ id, planId }) =>
    logs.some(({ fields, opened }) => fields.planId === planId && opened?.id !== id),
  );
  return confirm({
    title: logs.length > 1 ? `Log ${logs.length} doses early?` : 'Log this dose early?',
    message: describeEarlyLog(due, at, earlier, new Date()),
    confirmLabel: logs.length > 1 ? 'Log them' : 'Log it',
  });
}
