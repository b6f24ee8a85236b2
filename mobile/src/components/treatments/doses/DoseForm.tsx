import { amountLabel, describeRegimen, stepOn } from '@symptom-diary/core/dosing';
import { planName } from '@symptom-diary/core/medications';
import { DOSE_STATUSES } from '@symptom-diary/core/records';
import { dayOf, isInstant } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import type { Entry } from '@/hooks/records';
import { ChoiceField } from '@/components/common/fields/ChoiceField';
import { NoteField } from '@/components/common/fields/NoteField';
import { RecordFormScreen } from '@/components/common/form/RecordFormScreen';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { medicineIcon } from '../medicineIcon';
import { AmountFields } from './AmountFields';
import { DoseTimeField } from './DoseTimeField';
import { LastTaken } from './LastTaken';
import { describeLogged } from './loggedMeanwhile';
import { PlaceFields } from './PlaceFields';
import { useDoseForm, type Opening } from './useDoseForm';

export const DOSE_FORM_TITLE = 'Medication dose';

interface DoseFormProps {
  opening: Opening;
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

export function DoseForm({ opening, plans, logs, entry }: DoseFormProps): ReactElement {
  const today = useToday();
  const { form, plan, occasions, chosen, rival, notice } = useDoseForm(opening, plans, logs);
  const { values } = form;
  const { day } = opening;

  function choosePlan(planId: string): void {
    if (planId === values.planId) return;
    // They were answers about another medicine.
    form.forget('occasion', 'amount', 'unit', 'injectionSite', 'infusionLocation');
    form.set('planId', planId);
  }

  // For an earlier dose the time is the main question; for today's it is usually now.
  const isAboutEarlierDay = (chosen?.dose?.date ?? day) < today;
  const when = <DoseTimeField day={day} due={chosen?.dose} {...form.field('at')} />;
  return (
    <RecordFormScreen
      form={{ ...form, collection: 'doses', entry, base: opening.edited ?? null }}
      title={DOSE_FORM_TITLE}
    >
      {plans.some((offered) => offered !== plan) && (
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
          detail={describeRegimen(
            plan,
            chosen?.dose?.date ?? (isInstant(values.at) ? dayOf(values.at) : day),
          )}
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
