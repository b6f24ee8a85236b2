import {
  describeLoggedAmount,
  describeOccasionOf,
  describePlannedAmount,
  logsFromGroupTime,
  timeableLines,
  untakenMoment,
  type GroupTimeDraft,
} from '@symptom-diary/core/dosing';
import { planName } from '@symptom-diary/core/medications';
import { countOf, formatTime, toInstant } from '@symptom-diary/core/time';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { applyEdits, newId } from '@/stores/diary';
import { MultiChoiceField } from '@/components/common/fields/ChoiceField';
import { FormScreen } from '@/components/common/form/FormScreen';
import { useCheckedForm } from '@/components/common/form/useCheckedForm';
import { showUndoable } from '@/components/common/showUndoable';
import type { Group } from './types';
import { confirmIfEarly } from './confirmIfEarly';
import { DoseGroupScreen, useLinkedGroup } from './DoseGroupScreen';
import { DoseTimeField } from './DoseTimeField';

function optionOf({ plan, dose }: Group['lines'][number]): [string, string] {
  const amount = (dose.log && describeLoggedAmount(dose.log, plan)) ?? describePlannedAmount(dose);
  return [
    plan.id,
    `${planName(plan)} ${amount} · ${dose.log ? `taken ${formatTime(dose.log.at)}` : 'not logged'}`,
  ];
}

function GroupTimeForm({ group }: { group: Group }): ReactElement {
  const today = useToday();
  const { planIds } = useLocalSearchParams<{ planIds?: string }>();
  // Beside doses that are taken, one with no log may have been left on purpose.
  const chosen = group.taken.length > 0 ? group.taken : group.tickable;
  const opening: GroupTimeDraft = {
    at: chosen[0]?.dose.log?.at ?? toInstant(untakenMoment(group.lines[0]!.dose, new Date())),
    planIds: planIds?.split(',') ?? chosen.map(({ plan }) => plan.id),
  };
  const form = useCheckedForm({
    defaultValues: opening,
    check: (values) => logsFromGroupTime(values, group, new Date()),
    async save(logs): Promise<boolean> {
      if (!(await confirmIfEarly(logs))) return false;
      const applied = await applyEdits(
        logs.map((log) => ({ ...log, collection: 'doses', id: log.opened?.id ?? newId() })),
      );
      showUndoable(`${countOf(logs.length, 'dose')} taken at ${formatTime(logs[0]!.fields.at)}`, applied);
      return true;
    },
  });
  return (
    <FormScreen form={form} title="Time taken">
      <DoseTimeField due={group} hint={`Due: ${describeOccasionOf(group, today)}`} {...form.field('at')} />
      <MultiChoiceField
        label="Taken at that time"
        options={timeableLines(group).map(optionOf)}
        {...form.field('planIds')}
      />
    </FormScreen>
  );
}

/** Gives the doses of one time another time together, whether or not they are logged yet. */
export function GroupTimeScreen(): ReactElement {
  const group = useLinkedGroup();
  return group && timeableLines(group).length > 0 ? <GroupTimeForm group={group} /> : <DoseGroupScreen />;
}
