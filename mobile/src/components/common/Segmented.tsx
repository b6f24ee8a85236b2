import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';
import { optionPairs, type Options } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedProps<Value extends string | number> {
  /** Read aloud, not shown. */
  label: string;
  options: Options<Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string | number>(props: SegmentedProps<Value>): ReactElement {
  const styles = useStyles();
  const segments = optionPairs(props.options).map(([value, label]) => {
    const selected = value === props.value;
    return (
      <Touchable
        key={value}
        role="radio"
        aria-checked={selected}
        onPress={() => props.onChange(value)}
        style={[styles.segment, selected && styles.selected]}
      >
        <Text variant="label" tone={selected ? 'onFill' : 'quiet'} centred>
          {label}
        </Text>
      </Touchable>
    );
  });
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {segments.length > 3 ? (
        <>
          {segments.slice(0, -2)}
          {/* These wrap together, so that the last is never alone on a row. */}
          <View style={styles.pair}>{segments.slice(-2)}</View>
        </>
      ) : (
        segments
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  pair: { flexDirection: 'row', flexWrap: 'wrap', flexGrow: 2, maxWidth: '100%' },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.xs, borderRadius: 9 },
  selected: { backgroundColor: colors.gold },
}));
