import type { LookupHit } from '@symptom-diary/core/api';
import type { Medicine } from '@symptom-diary/core/medications';
import { useState, type ReactElement } from 'react';
import { lookupMedication } from '@/stores/diary';
import { logFailure } from '@/stores/failures';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';

const FEWEST_LETTERS = 3;
const MOST_OTHER_NAMES = 4;

interface OnlineLookupProps {
  query: string;
  onChoose: (medicine: Medicine) => void;
}

/** ChEMBL matches whole words, so this asks on a press and not on each key. Key it by its query. */
export function OnlineLookup({ query, onChoose }: OnlineLookupProps): ReactElement | null {
  const [answer, setAnswer] = useState<LookupHit[] | 'waiting' | 'failed'>();
  if (query.length < FEWEST_LETTERS) return null;

  function lookUp(): void {
    setAnswer('waiting');
    lookupMedication(query).then(setAnswer, (error) => {
      logFailure('Looking up a medicine', error);
      setAnswer('failed');
    });
  }

  if (!Array.isArray(answer)) {
    return (
      <>
        {answer === 'failed' && (
          <Notice
            tone="danger"
            message="The online lookup did not answer. Try again, or use the name as you typed it."
          />
        )}
        <Button
          compact
          variant="secondary"
          icon="globe-outline"
          label="Look it up online"
          busy={answer === 'waiting'}
          onPress={lookUp}
        />
      </>
    );
  }
  return (
    <Section label="Found online">
      {answer.length === 0 && (
        <Notice message="Nothing was found. Try a whole word, or use the name as you typed it." />
      )}
      {answer.map(({ name, otherNames, chemblId }) => (
        <Row
          key={chemblId}
          icon="globe-outline"
          title={name}
          detail={otherNames.slice(0, MOST_OTHER_NAMES).join(', ')}
          onPress={() => onChoose({ customName: name, chemblId, form: 'oral' })}
        />
      ))}
      <Text variant="caption" tone="quiet" centred>
        Data from ChEMBL (EMBL-EBI), licensed CC BY-SA 3.0
      </Text>
    </Section>
  );
}
