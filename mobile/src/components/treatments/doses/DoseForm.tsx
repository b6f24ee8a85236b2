import {
  alreadyLogged,
  amountLabel,
  describeRegimen,
  doseInstant,
  likelyDose,
  logFromDraft,
  newDoseDraft,
  occasionsFor,
  plannedAmount,
  stepOn,
  type DoseDraft,
  type Occasion,
} from '@symptom-diary/core/dosing';
import { planName } from '@symptom-diary/core/medications';
import { DOSE_STATUSES } from '@symptom-diary/core/records';
import { toInstant } from '@symptom-diary/core/time';
import { useMemo, useState, type ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import type { Entry } from '@/hooks/records';
import { newId, saveRecord } from '@/stores/diary';
import { ChoiceField } from '@/components/common/fields/ChoiceField';
import { DateTimeField } from '@/components/common/fields/DateFields';
import { NoteField } from '@/components/common/fields/NoteField';
import { RecordFormScreen } from '@/components/common/form/RecordFormScreen';
import { useCheckedForm } from '@/components/common/form/useCheckedForm';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Inline, Stack } from '@/components/common/Stack';
import { showSaved } from '@/components/common/toast';
import { medicineIcon } from '../medicineIcon';
import { AmountFields } from './AmountFields';
import { confirmIfEarly } from './confirmIfEarly';
import { LastTaken } from './LastTaken';
import { confirmSecondLog, describeLogged, rivalLog } from './loggedMeanwhile';
import { PlaceFields } from './PlaceFields';

export const DOSE_FORM_TITLE = 'Medication dose';

interface DoseFormProps {
  draft: DoseDraft;
  /** The day whose doses, and those near it, are on offer. */
  day: string;
  plans: Entry<'plans'>[];
  logs: Entry<'doses'>[];
  entry?: Entry<'doses'>;
}

/** Two plans for one medicine are told apart by their amounts. */
function planOptions(plans: Entry<'plans'>[], day: string): [string, string][] {
  return plans.map((plan) => {
    const isUnique = plans.every((other) => other === plan || planName(other) !== planName(plan));
    return [
      plan.id,
      isUnique ? planName(plan) : `${planName(plan)} ${amountLabel(stepOn(plan, day).regimen)}`,
    ];
  });
}

export function DoseForm({ draft, day, plans, logs: allLogs, entry }: DoseFormProps): ReactElement {
  const today = useToday();
  const [id] = useState(() => entry?.id ?? newId());
  const [opened] = useState({ entry, logs: allLogs });
  const form = useCheckedForm({
    defaultValues: draft,
    check: (values) =>
      logFromDraft(
        values,
        plans.find((plan) => plan.id === values.planId),
        new Date(),
      ),
    async save(fields): Promise<boolean> {
      if (!(await confirmIfEarly([{ fields, opened: opened.entry }]))) return false;
      if (rival && !(await confirmSecondLog(rival))) return false;
      await saveRecord('doses', fields, id, opened.entry ?? null);
      showSaved(entry ? 'Saved' : `Logged as ${fields.status}`);
      return true;
    },
  });
  const { values } = form;
  const plan = plans.find((offered) => offered.id === values.planId);
  const logs = useMemo(() => allLogs.filter((log) => entry || log.id !== id), [allLogs, entry, id]);
  const occasions = useMemo(
    () => (plan ? occasionsFor(plan, logs, day, today, values.occasion, entry) : []),
    [plan, logs, day, today, values.occasion, entry],
  );
  const chosen = occasions.find(({ value }) => value === values.occasion);
  // Editing a log where it stands makes no second one.
  const addsLog = !entry || values.occasion !== draft.occasion;
  const rival =
    plan && addsLog
      ? rivalLog(
          plan,
          chosen?.dose,
          logs.filter((log) => log.id !== id),
          opened.logs,
        )
      : undefined;
  const notice = !rival && plan && !entry && alreadyLogged(plan, logs, day, today, values.occasion);

  function choosePlan(planId: string): void {
    const next = plans.find((offered) => offered.id === planId);
    if (!next || next === plan) return;
    const fresh = newDoseDraft(next, likelyDose(next, logs, new Date()), day, new Date());
    for (const name of [
      'planId',
      'occasion',
      'amount',
      'unit',
      'injectionSite',
      'infusionLocation',
    ] as const) {
      form.set(name, fresh[name]);
    }
  }

  function chooseOccasion(next?: Occasion): void {
    if (!plan || !next) return;
    // An amount that the user typed, or that a saved log holds, is theirs.
    if (!entry && values.amount === plannedAmount(plan, chosen?.dose, day).amount) {
      const { amount, unit } = plannedAmount(plan, next.dose, day);
      form.set('amount', amount);
      form.set('unit', unit);
    }
    form.set('occasion', next.value);
  }

  const scheduled = chosen?.dose && doseInstant(chosen.dose.date, chosen.dose.time);
  // For an earlier dose the time is the main question; for today's it is usually now.
  const isAboutEarlierDay = day < today;
  const when = (
    <Stack>
      <DateTimeField {...form.field('at')} />
      <Inline>
        {scheduled && scheduled <= new Date() && (
          <Pill
            icon="calendar-outline"
            label="At the scheduled time"
            onPress={() => form.set('at', toInstant(scheduled))}
          />
        )}
        <Pill icon="time-outline" label="Just now" onPress={() => form.set('at', toInstant(new Date()))} />
      </Inline>
    </Stack>
  );
  return (
    <RecordFormScreen form={{ ...form, collection: 'doses', entry }} title={DOSE_FORM_TITLE}>
      {plans.length > 1 && (
        <ChoiceField
          label="Treatment"
          options={planOptions(plans, day)}
          {...form.field('planId')}
          onChange={choosePlan}
        />
      )}
      {plan && (
        <Row
          icon={medicineIcon(plan)}
          title={planName(plan)}
          detail={describeRegimen(plan, chosen?.dose?.date ?? day)}
        >
          {!entry && <LastTaken plan={plan} />}
        </Row>
      )}
      {rival && <Notice tone="danger" message={describeLogged(rival)} />}
      {!!notice && <Notice message={notice} />}
      {plan && (occasions.length > 1 || !chosen) && (
        <ChoiceField
          label="Which dose"
          options={occasions.map(({ value, label }) => [value, label] as const)}
          {...form.field('occasion')}
          onChange={(value) => chooseOccasion(occasions.find((occasion) => occasion.value === value))}
        />
      )}
      <ChoiceField label="Status" options={DOSE_STATUSES} {...form.field('status')} />
      {isAboutEarlierDay && when}
      {plan && values.status === 'taken' && (
        <>
          <AmountFields amount={form.field('amount')} unit={form.field('unit')} />
          <PlaceFields form={form} plan={plan} entry={entry} />
        </>
      )}
      {!isAboutEarlierDay && when}
      <NoteField {...form.field('note')} />
    </RecordFormScreen>
  );
}
