import { groupBy } from '@symptom-diary/core/groupBy';
import type { DiaryFile, DiaryPlan, RecordOutcome } from '@symptom-diary/core/import';
import { RECORD_TYPES } from '@symptom-diary/core/records';
import { countOf } from '@symptom-diary/core/time';
import { memo, type ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useProfile } from '@/hooks/profile';
import { LeftOutCard } from '../LeftOutCard';

const MOST_FIELDS_NAMED = 5;

const OUTCOMES: [RecordOutcome, title: string, explanation?: string][] = [
  ['added', 'To add'],
  ['updated', 'To update', 'The file has a newer version of these.'],
  ['held', 'Already in your diary'],
  ['newerHere', 'Newer in your diary', 'These stay as they are.'],
  ['deleted', 'Deleted since', 'These stay deleted.'],
];

export const DiaryPreview = memo(function DiaryPreview({
  file,
  plan,
}: {
  file: DiaryFile;
  plan: DiaryPlan;
}): ReactElement {
  const { email } = useProfile();
  return (
    <>
      {!!file.email && file.email !== email && (
        <Notice
          title="From another address"
          message={`This is the diary of ${file.email}, and you are signed in as ${email}. Is it the same person? This import has no Undo.`}
        />
      )}
      {!!file.caveat && (
        <Notice
          title="This export may be partial"
          message={`It says: “${file.caveat}” You can import a fuller one afterwards.`}
        />
      )}
      {file.unknownFields.length > 0 && (
        <Notice
          title="Some details would be left out"
          message={`This version of the app does not know ${file.unknownFields.slice(0, MOST_FIELDS_NAMED).join(', ')}. To keep everything, update the app first.`}
        />
      )}
      {OUTCOMES.filter(([outcome]) => plan[outcome].length > 0).map(([outcome, title, explanation]) => (
        <Card key={outcome} title={title}>
          <Stack gap="xs">
            {[...groupBy(plan[outcome], ({ collection }) => collection)].map(([name, { length }]) => (
              <Text key={name}>{countOf(length, RECORD_TYPES[name].one, RECORD_TYPES[name].many)}</Text>
            ))}
          </Stack>
          {!!explanation && (
            <Text variant="detail" tone="quiet">
              {explanation}
            </Text>
          )}
        </Card>
      ))}
      {plan.profile && (
        <Notice
          tone="quiet"
          message="The file fills the blanks in your profile. What you have entered stays."
        />
      )}
      <LeftOutCard
        title="Left out"
        items={plan.leftOut}
        describe={({ what, message }) => ({ title: what, detail: message })}
      />
    </>
  );
});
