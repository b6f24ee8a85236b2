import { daysOfCounts, type CountsPlan, type SkippedRow } from '@symptom-diary/core/import';
import { addDays, countOf } from '@symptom-diary/core/time';
import { plateletChart } from '@symptom-diary/core/trends';
import { memo, type ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { ChartCard } from '@/components/trends/charts/ChartCard';
import { useProfile } from '@/hooks/profile';
import { LeftOutCard } from '../LeftOutCard';
import { describeCount, describeSpan, type Count } from './wording';

/** So that a single count has an axis to stand on. */
const MARGIN_DAYS = 3;

function NewCounts({ counts }: { counts: Count[] }): ReactElement {
  const { plateletReference } = useProfile();
  const { from, to } = daysOfCounts(counts);
  const range = { from: addDays(from, -MARGIN_DAYS), to: addDays(to, MARGIN_DAYS) };
  return (
    <ChartCard
      title={countOf(counts.length, 'new count')}
      chart={plateletChart({ platelets: counts }, { range, today: range.to, reference: plateletReference })}
      empty={null}
    >
      <Text variant="detail">{describeSpan(counts)}</Text>
    </ChartCard>
  );
}

interface CountsPreviewProps {
  plan: CountsPlan;
  skipped: SkippedRow[];
}

export const CountsPreview = memo(function CountsPreview({
  plan,
  skipped,
}: CountsPreviewProps): ReactElement {
  const { added, held, repeated, differing } = plan;
  return (
    <>
      {added.length > 0 ? (
        <NewCounts counts={added} />
      ) : (
        <Notice
          title="Nothing to add"
          message={
            held.length > 0
              ? 'Your diary already has these counts.'
              : 'No row has a date and a platelet count that could be read.'
          }
        />
      )}
      {differing[0] && (
        <Notice
          title="Your diary has other values on the same days"
          message={`This concerns ${countOf(differing.length, 'new count')}, such as ${describeCount(differing[0])}. Importing keeps both. If an earlier import was wrong, undo it first.`}
        />
      )}
      <LeftOutCard
        title={`${countOf(skipped.length, 'row')} left out`}
        items={skipped}
        describe={({ row, message }) => ({ title: `Row ${row}`, detail: message })}
      />
      <LeftOutCard
        title={`${countOf(held.length, 'count')} already in your diary`}
        items={held}
        describe={(count) => ({ title: `Row ${count.row}`, detail: describeCount(count) })}
      />
      <LeftOutCard
        title={`${countOf(repeated.length, 'repeat')} left out`}
        items={repeated}
        describe={(count) => ({
          title: `Row ${count.row}`,
          detail: `Another row also has ${describeCount(count)}.`,
        })}
      />
    </>
  );
});
