import { formatDay } from '@symptom-diary/core/time';
import { SPANS } from '@symptom-diary/core/trends';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/Button';
import { Segmented } from '@/components/common/Segmented';
import { Text } from '@/components/common/Text';
import { textSize } from '@/constants/fonts';
import { SPACE } from '@/constants/layout';
import type { TrendRange } from './useTrendRange';

const OPTIONS = { ...SPANS, all: 'All' };

function unbroken(day: string): string {
  return formatDay(day).replaceAll(' ', '\u00A0');
}

export function RangePicker(props: TrendRange): ReactElement {
  const { span, range, stepsBack, hasEarlier, setSpan, setStepsBack } = props;
  const endsToday = stepsBack === 0;
  return (
    <View style={styles.picker}>
      <Segmented label="Range" options={OPTIONS} value={span} onChange={setSpan} />
      <View style={styles.steps}>
        <Text variant="label" aria-live="polite" style={styles.dates}>
          {range && `${unbroken(range.from)} to ${unbroken(range.to)}`}
        </Text>
        <View style={styles.buttons}>
          <IconButton
            icon="chevron-back"
            label="Earlier"
            disabled={!hasEarlier}
            onPress={() => setStepsBack(stepsBack + 1)}
          />
          <IconButton
            icon="chevron-forward"
            label="Later"
            disabled={endsToday}
            onPress={() => setStepsBack(stepsBack - 1)}
          />
          <IconButton
            icon="play-skip-forward-outline"
            label="Latest dates"
            disabled={endsToday}
            onPress={() => setStepsBack(0)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.xs, marginBottom: -SPACE.sm },
  steps: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'center', justifyContent: 'flex-end' },
  // A fixed basis, so that the buttons stay under the thumb whatever the dates' length.
  dates: { flexGrow: 1, flexShrink: 1, flexBasis: textSize(130), paddingLeft: SPACE.xs },
  buttons: { flexDirection: 'row' },
});
