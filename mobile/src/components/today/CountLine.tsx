import { KIND_LOOKS, kindMark } from '@symptom-diary/core/entries';
import { formatCount } from '@symptom-diary/core/records';
import { momentOf } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Entry } from '@/hooks/records';
import { useColors, useScheme } from '@/hooks/theme';
import { Path, Svg } from '@/components/common/svg';

const HEIGHT = 44;
const EDGE = 5;

/** Oldest first, spaced by time. It rises from zero, so that a small change looks small. A "less than" is hollow. */
export function CountLine({ counts, width }: { counts: Entry<'platelets'>[]; width: number }): ReactElement {
  const { card, outline } = useColors();
  const color = KIND_LOOKS.platelets[useScheme()];
  const start = momentOf(counts[0]!.takenAt);
  const span = momentOf(counts.at(-1)!.takenAt) - start || 1;
  const highest = Math.max(1, ...counts.map(({ value }) => value));
  const points = counts.map(({ id, takenAt, value, below }) => ({
    id,
    below,
    x: EDGE + ((momentOf(takenAt) - start) / span) * (width - 2 * EDGE),
    y: HEIGHT - EDGE - (value / highest) * (HEIGHT - 2 * EDGE),
  }));
  return (
    <View role="img" aria-label={`Recent counts: ${counts.map((count) => formatCount(count)).join(', ')}`}>
      <Svg aria-hidden width={width} height={HEIGHT}>
        <Path d={`M0 ${HEIGHT - EDGE}h${width}`} stroke={outline} />
        <Path
          d={`M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`}
          fill="none"
          stroke={color}
          strokeWidth={1.5}
        />
        {points.map(({ id, x, y, below }, index) => (
          <Path
            key={id}
            d={kindMark('platelets', x, y, index === points.length - 1 ? 3.5 : 2)}
            fill={below ? card : color}
            stroke={color}
          />
        ))}
      </Svg>
    </View>
  );
}
