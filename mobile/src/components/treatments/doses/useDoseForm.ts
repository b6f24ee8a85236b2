import {
  alreadyLogged,
  daysWithinReach,
  describeLoggedAmount,
  describeWhen,
  doseDraft,
  logFromDraft,
  occasionOfLog,
  occasionsFor,
  rivalOccasions,
  type DoseDraft,
  type DoseFormOpening,
  type Occasion,
} from '@symptom-diary/core/dosing';
import { planName } from '@symptom-diary/core/medications';
import type { Checked, DoseLogFields } from '@symptom-diary/core/records';
import { dayOf, isInstant } from '@symptom-diary/core/time';
import { useMemo } from 'react';
import { useToday } from '@/hooks/clock';
import { useDoseLogs, type Entry } from '@/hooks/records';
import { newId, readDoseLogs, saveRecord } from '@/stores/diary';
import { useCheckedForm, type CheckedForm } from '@/components/common/form/useCheckedForm';
import { choose } from '@/components/common/questions';
import { showSaved } from '@/components/common/toast';
import { useDraftState } from '@/components/common/form/useDraft';
import { confirmIfEarly } from './confirmIfEarly';
import { confirmSecondLog, rivalLog } from './loggedMeanwhile';

type Plan = Entry<'plans'>;
type Log = Entry<'doses'>;

export interface Opening extends DoseFormOpening {
  logs: Log[];
  edited?: Log;
}

interface DoseFormState {
  form: CheckedForm<DoseDraft>;
  plan?: Plan;
  occasions: Occasion[];
  chosen?: Occasion;
  /** The log that saving may repeat. */
  rival?: Log;
  /** Which of the day's doses are logged already. */
  notice?: string;
}

export function useDoseForm(opening: Opening, plans: Plan[], nearbyLogs: Log[]): DoseFormState {
  const { day, edited } = opening;
  const today = useToday();
  const [id] = useDraftState('id', () => edited?.id ?? newId());
  const form = useCheckedForm<DoseDraft, DoseLogFields>({
    defaultValues: (touched) => doseDraft(plans, opening, touched),
    check,
    save,
  });
  const { planId, occasion, at } = form.values;
  const plan = plans.find((offered) => offered.id === planId);
  const typedDay = isInstant(at) && dayOf(at) <= today ? dayOf(at) : day;
  const typedDayLogs = useDoseLogs(daysWithinReach(typedDay));
  const logs = useMemo(() => {
    const byId = new Map([...nearbyLogs, ...(typedDayLogs ?? [])].map((log) => [log.id, log]));
    return [...byId.values()].filter((log) => edited || log.id !== id);
  }, [nearbyLogs, typedDayLogs, edited, id]);
  // Until its logs are read, every dose of that day would look unanswered.
  const knownDay = typedDayLogs ? typedDay : day;
  const occasions = useMemo(
    () =>
      plan ? occasionsFor(plan, logs, { day, typedDay: knownDay, today, chosen: occasion, edited }) : [],
    [plan, logs, day, knownDay, today, occasion, edited],
  );
  const chosen = occasions.find(({ value }) => value === occasion);
  const otherLogs = logs.filter((log) => log.id !== id);
  // Editing a log where it stands makes no second one.
  const addsLog = !edited || occasion !== occasionOfLog(edited);
  const rival = plan && addsLog ? rivalLog(plan, chosen?.dose, otherLogs, opening.logs) : undefined;
  const notice = plan && !rival && !edited ? alreadyLogged(plan, logs, knownDay, today, occasion) : undefined;

  function check(draft: DoseDraft): Checked<DoseLogFields> {
    return logFromDraft(
      draft,
      plans.find((offered) => offered.id === draft.planId),
      new Date(),
      edited,
    );
  }

  function checkAs({ value }: Occasion): Checked<DoseLogFields> {
    return check(doseDraft(plans, opening, { ...form.touched, occasion: value }));
  }

  async function doubts(): Promise<Occasion[]> {
    const isRedated = form.touched.at !== undefined && at !== edited?.at;
    if (!plan || !chosen?.dose || !isRedated) return [];
    const isGuess = !edited && !opening.occasion && !form.touched.occasion;
    const around = (await readDoseLogs(daysWithinReach(dayOf(at)))).filter((log) => log.id !== id);
    return rivalOccasions(plan, around, { dose: chosen.dose, at, isGuess }, today);
  }

  /** An untouched amount follows the answer, so each choice names the amount where they differ. */
  function askWhichDose(name: string, candidates: Occasion[]): Promise<Occasion | undefined> {
    const amounts = candidates
      .map(checkAs)
      .map((log) => (log.ok ? describeLoggedAmount(log.value) : undefined));
    const differ = new Set(amounts.filter(Boolean)).size > 1;
    return choose({
      title: 'Which dose was it?',
      message: `${name}, ${form.values.status} ${describeWhen(at, today)}.`,
      choices: candidates.map((value, index) => ({
        label: differ && amounts[index] ? `${value.label} · ${amounts[index]}` : value.label,
        value,
      })),
    });
  }

  async function write(fields: DoseLogFields): Promise<true> {
    await saveRecord('doses', fields, id, edited ?? null);
    showSaved(edited ? 'Saved' : `Logged as ${fields.status}`);
    return true;
  }

  async function save(fields: DoseLogFields): Promise<boolean> {
    const others = await doubts();
    if (plan && chosen && others.length > 0) {
      const meant = await askWhichDose(planName(plan), [...others, chosen]);
      if (!meant) return false;
      form.set('occasion', meant.value);
      if (meant !== chosen) {
        const log = checkAs(meant);
        return log.ok && write(log.value);
      }
    } else if (!(await confirmIfEarly([{ fields, opened: edited }]))) {
      return false;
    }
    return (!rival || (await confirmSecondLog(rival))) && write(fields);
  }

  return { form, plan, occasions, chosen, rival, notice };
}
