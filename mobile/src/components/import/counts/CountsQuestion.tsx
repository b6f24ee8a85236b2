import type {
  CountsAnswers,
  CountsReading,
  CountUnit,
  DateOrder,
  ExampleRow,
} from '@symptom-diary/core/import';
import { PLATELET_UNIT } from '@symptom-diary/core/records';
import { formatDay } from '@symptom-diary/core/time';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/common/fields/ChoiceField';
import { optionPairs } from '@/components/common/options';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';

export const DATE_ORDERS: Record<DateOrder, string> = { dayFirst: 'Day first', monthFirst: 'Month first' };
export const COUNT_UNITS: Record<CountUnit, string> = {
  e9PerLitre: `${PLATELET_UNIT}, 10³/µL, K/µL, G/L or /nL`,
  perMicrolitre: 'Per µL or per mm³',
};

interface QuestionProps {
  reading: CountsReading;
  onAnswer: (answer: CountsAnswers) => void;
}

function Example({ question, row, date, count }: ExampleRow & { question: string }): ReactElement {
  return (
    <>
      <Text role="heading" aria-level={2} variant="strong">
        {question}
      </Text>
      <Card title={`Row ${row} says`}>
        <Text>{`Date: ${date}`}</Text>
        <Text>{`Count: ${count}`}</Text>
      </Card>
    </>
  );
}

export function ColumnsQuestion({ reading, onAnswer }: QuestionProps): ReactElement {
  const [date, setDate] = useState<number>();
  const [count, setCount] = useState<number>();
  const options = reading.columns.map(
    ({ heading, example }, at) => [at, [heading, example].filter(Boolean).join(': ')] as const,
  );
  const columns = date === undefined || count === undefined ? undefined : { date, count };
  const error =
    columns && date === count ? 'The date and the count cannot be in the same column.' : undefined;
  return (
    <>
      <Text role="heading" aria-level={2} variant="strong">
        Which columns hold the date and the platelet count?
      </Text>
      <ChoiceField label="Date column" options={options} value={date} onChange={setDate} />
      <ChoiceField label="Count column" options={options} value={count} onChange={setCount} error={error} />
      <Button label="Continue" disabled={!columns || !!error} onPress={() => onAnswer({ columns })} />
    </>
  );
}

/** The first open question. No answer is suggested, since a tired thumb would accept it. */
export function CountsQuestion({ reading, onAnswer }: QuestionProps): ReactElement {
  const { dateOrder: dated, unit: counted } = reading.examples;
  if (dated) {
    return (
      <>
        <Example question="Does the day or the month come first?" {...dated} />
        {optionPairs<DateOrder>(DATE_ORDERS).map(([dateOrder, title]) => (
          <Row
            key={dateOrder}
            title={title}
            detail={`This date is ${formatDay(dated[dateOrder])}`}
            onPress={() => onAnswer({ dateOrder })}
          />
        ))}
      </>
    );
  }
  if (!counted) return <ColumnsQuestion reading={reading} onAnswer={onAnswer} />;
  return (
    <>
      <Example question="Which unit are the counts in?" {...counted} />
      {optionPairs<CountUnit>(COUNT_UNITS).map(([unit, title]) => (
        <Row
          key={unit}
          title={title}
          detail={`This count is ${counted[unit]} ${PLATELET_UNIT}`}
          onPress={() => onAnswer({ unit })}
        />
      ))}
      <Text variant="detail" tone="quiet">
        The two differ a thousandfold. A lab report gives its unit beside the count.
      </Text>
    </>
  );
}
