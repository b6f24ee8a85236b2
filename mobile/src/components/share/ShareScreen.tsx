import {
  buildSummary,
  checkSummaryChoice,
  SUMMARY_SECTIONS,
  type SummaryOptions,
  type SummarySection,
} from '@symptom-diary/core/summary';
import { isDay, type DayRange } from '@symptom-diary/core/time';
import { rangeOfSpan, SPANS, type Span } from '@symptom-diary/core/trends';
import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MultiChoiceField } from '@/components/common/fields/ChoiceField';
import { DateField } from '@/components/common/fields/DateFields';
import { Screen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/Section';
import { Segmented } from '@/components/common/Segmented';
import { Skeleton } from '@/components/common/Skeleton';
import { Inline } from '@/components/common/Stack';
import { SwitchRow } from '@/components/common/SwitchRow';
import { textSize } from '@/constants/fonts';
import { useToday } from '@/hooks/clock';
import { useProfile } from '@/hooks/profile';
import { pullAndRead, useSummaryEntries } from '@/hooks/summary';
import { useSyncCaveat } from '@/hooks/sync';
import { useVisit } from '@/hooks/visit';
import { localPaper } from '@/services/files/paper';
import { useConventionsKey } from '@/stores/conventions';
import { ShareActions } from './ShareActions';
import { SummaryPreview } from './SummaryPreview';
import { VisitCard } from './VisitCard';

const ALL_SPANS = Object.keys(SPANS) as Span[];

function linkedRange({ from = '', to = '' }: Partial<DayRange>): DayRange | undefined {
  return isDay(from) && isDay(to) ? { from, to } : undefined;
}

export function ShareScreen(): ReactElement {
  const today = useToday();
  const profile = useProfile();
  const caveat = useSyncCaveat();
  const params = useLocalSearchParams<{ from?: string; to?: string; visit?: string }>();
  const visit = useVisit(params.visit);
  const usual = rangeOfSpan('threeMonths', visit?.to ?? today);
  const [chosenRange, setRange] = useState(() => linkedRange(params));
  const { from, to } = chosenRange ?? { from: visit?.from ?? usual.from, to: usual.to };
  const range = useMemo(() => ({ from, to }), [from, to]);
  const [sections, setSections] = useState(Object.keys(SUMMARY_SECTIONS) as SummarySection[]);
  const [notes, setNotes] = useState(true);
  const [appendix, setAppendix] = useState(false);
  const questions = visit ? (visit.appointment.notes ?? '') : undefined;
  const options = useMemo(
    (): SummaryOptions => ({ notes, appendix, questions, paper: localPaper() }),
    [notes, appendix, questions],
  );

  const checked = checkSummaryChoice(range, sections, today);
  const errors = checked.ok ? {} : checked.fields;
  const choice = checked.ok && visit !== undefined ? checked.value : undefined;
  const entries = useSummaryEntries(choice && range);
  // Deferred, so that a pill answers its tap before the preview is rebuilt.
  const shownSections = useDeferredValue(sections);
  const shownOptions = useDeferredValue(options);
  const conventionsKey = useConventionsKey();
  const summary = useMemo(
    () =>
      entries &&
      buildSummary({ ...entries, ...shownOptions, sections: shownSections, profile, today, caveat }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the wording reads the conventions itself
    [entries, shownOptions, shownSections, profile, today, caveat, conventionsKey],
  );
  const matchingSpan = ALL_SPANS.find(
    (span) => range.to === today && range.from === rangeOfSpan(span, today).from,
  );

  return (
    <Screen
      title="Share summary"
      footer={
        <ShareActions
          choice={choice}
          readRequest={async () => ({ ...(await pullAndRead(range)), ...options, sections, today })}
        />
      }
    >
      {!!params.visit && visit !== undefined && <VisitCard visit={visit} />}
      <Segmented<string>
        label="Range"
        options={SPANS}
        value={matchingSpan ?? ''}
        onChange={(span) => setRange(rangeOfSpan(span as Span, today))}
      />
      <Inline gap="md" style={styles.dates}>
        <DateField
          label="First day"
          value={range.from}
          onChange={(from) => setRange({ ...range, from })}
          error={errors.rangeStart}
          style={styles.date}
        />
        <DateField
          label="Last day"
          value={range.to}
          onChange={(to) => setRange({ ...range, to })}
          error={errors.rangeEnd}
          style={styles.date}
        />
      </Inline>
      <MultiChoiceField
        label="Sections"
        hint="Background adds your medical details and your history from before these dates."
        options={SUMMARY_SECTIONS}
        value={sections}
        onChange={setSections}
        error={errors.sections}
      />
      <SwitchRow
        title="Notes"
        detail="What you wrote beside your entries"
        value={notes}
        onChange={setNotes}
      />
      <SwitchRow
        title="Appendix"
        detail="Tables of every entry, on extra pages"
        value={appendix}
        onChange={setAppendix}
      />
      {checked.ok && (
        <>
          <SectionLabel label="Preview" />
          {summary ? <SummaryPreview summary={summary} /> : <Skeleton rows={2} height={160} />}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dates: { alignItems: 'flex-start' },
  date: { flexGrow: 1, flexShrink: 1, flexBasis: textSize(150) },
});
