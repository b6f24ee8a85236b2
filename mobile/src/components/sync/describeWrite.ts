import { describePlan, logLabel } from '@symptom-diary/core/dosing';
import { describeEntry } from '@symptom-diary/core/entries';
import { planName } from '@symptom-diary/core/medications';
import { whenOf, type FieldsOf } from '@symptom-diary/core/records';
import { formatTime } from '@symptom-diary/core/time';
import type { Entry } from '@/hooks/records';
import type { Write } from '@/stores/diary';

/** What a write holds, or what it deletes, so that two of one kind and day can be told apart. */
export function describeWrite(write: Write, plans: Entry<'plans'>[], today: string): string {
  const { collection } = write;
  const fields = write.fields ?? write.base?.fields;
  if (!fields || collection === 'profile' || collection === 'activity' || collection === 'exports') return '';
  if (collection === 'plans') {
    const plan = fields as FieldsOf<'plans'>;
    return `${planName(plan)} · ${describePlan(plan, today)}`;
  }
  if (collection === 'doses') {
    const log = fields as FieldsOf<'doses'>;
    const plan = plans.find(({ id }) => id === log.planId);
    return logLabel(log, plan, today);
  }
  const entry = fields as FieldsOf<typeof collection>;
  const { title, detail, note } = describeEntry(collection, entry);
  return [formatTime(whenOf(collection, entry)), title, detail, note].filter(Boolean).join(' · ');
}
