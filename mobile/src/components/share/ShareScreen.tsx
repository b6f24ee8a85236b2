import {
  buildSummary,
  checkSummaryChoice,
  SUMMARY_SECTIONS,
  type SummarySection,
} from '@symptom-diary/core/summary';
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
import { textSize } from '@/constants/fonts';
import { useToday } from '@/hooks/clock';
import { useProfile } from '@/hooks/profile';
import { pullAndRead, useSummaryEntries } from '@/hooks/summary';
import { useSyncCaveat } from '@/hooks/sync';
import { ShareActions } from './ShareActions';
import { SummaryPreview } from './SummaryPreview';

const ALL_SPANS = Object.keys(SPANS) as Span[];

export function ShareScreen(): ReactElement {
  const today = useToday();
  const profile = useProfile();
  const caveat = useSyncCaveat();
  const params = useLocalSearchParams<{ span?: string }>();
  const [range, setRange] = useState(() =>
    rangeOfSpan(ALL_SPANS.find((span) => span === params.span) ?? 'threeMonths', today),
  );
  const [sections, setSections] = useState(Object.keys(SUMMARY_SECTIONS) as SummarySection[]);

  const checked = checkSummaryChoice(range, sections, today);
  const errors = checked.ok ? {} : checked.fields;
  const entries = useSummaryEntries(checked.ok ? range : undefined);
  // Deferred, so that a pill answers its tap before the preview is rebuilt.
  const shownSections = useDeferredValue(sections);
  const summary = useMemo(
    () => entries && buildSummary({ ...entries, sections: shownSections, profile, today, caveat }),
    [entries, shownSections, profile, today, caveat],
  );
  const matchingSpan = ALL_SPANS.find(
    (span) => range.to === today && range.from === rangeOfSpan(span, today).from,
  );

  return (
    <Screen
      title="Share summary"
      footer={
        <ShareActions
          choice={checked.ok ? checked.value : undefined}
          readRequest={async () => ({ ...(await pullAndRead(range)), sections, today })}
        />
      }
    >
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
        options={SUMMARY_SECTIONS}
        value={sections}
        onChange={setSections}
        error={errors.sections}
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
