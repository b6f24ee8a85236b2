import { kindColors } from '@symptom-diary/core/entries';
import {
  CHART_TEXT_SIZE,
  drawChart,
  nearestRow,
  type Chart,
  type Drawing,
  type Ink,
} from '@symptom-diary/core/trends';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Path, Svg, SvgText } from '@/components/common/svg';
import { FONTS } from '@/constants/fonts';
import { COLUMN, SPACE } from '@/constants/layout';
import { useTextScale } from '@/hooks/textScale';
import { themedStyles, useColors, useScheme } from '@/hooks/theme';
import { Scrubber } from './Scrubber';

interface ChartCanvasProps {
  chart: Chart;
  /** A row of the chart's table, to mark with a line. */
  selectedRow?: number;
  onSelectRow?: (row: number | undefined) => void;
}

/** The screen's edge, and a card's padding and border, on both sides. */
const CARD_INSET = 2 * (SPACE.lg + SPACE.lg + 1);

/** A chart grows with the text by being laid out narrower and then magnified. Under this width its labels collide. */
const NARROWEST_LAYOUT = 180;

const Picture = memo(function Picture({ drawing, zoom }: { drawing: Drawing; zoom: number }): ReactElement {
  const colors = useColors();
  const isDark = useScheme() === 'dark';
  const kinds = kindColors(isDark ? 'dark' : 'light');
  const inks: Record<Ink, string> = {
    ...kinds,
    spread: `${kinds.wellbeing}30`,
    grid: colors.hairline,
    quiet: colors.quiet,
    text: colors.text,
    // The lighter gold is too faint for a line on white.
    data: isDark ? colors.gold : colors.goldDeep,
    period: isDark ? '#3D4468' : '#D5D9EC',
  };
  return (
    <Svg
      width={drawing.width * zoom}
      height={drawing.height * zoom}
      viewBox={`0 0 ${drawing.width} ${drawing.height}`}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {drawing.paths.map(({ d, ink, strokeWidth, dash }, index) =>
        strokeWidth ? (
          <Path
            key={index}
            d={d}
            fill="none"
            stroke={inks[ink]}
            strokeWidth={strokeWidth}
            strokeDasharray={dash}
          />
        ) : (
          <Path key={index} d={d} fill={inks[ink]} />
        ),
      )}
      {drawing.labels.map(({ text, x, y, ink, anchor, strong }, index) => (
        <SvgText
          key={index}
          x={x}
          y={y}
          fill={inks[ink]}
          textAnchor={anchor}
          fontSize={CHART_TEXT_SIZE}
          fontFamily={strong ? FONTS.strong : FONTS.regular}
        >
          {text}
        </SvgText>
      ))}
    </Svg>
  );
});

export function ChartCanvas({ chart, selectedRow, onSelectRow }: ChartCanvasProps): ReactElement {
  const styles = useStyles();
  const { scale } = useTextScale();
  // The usual width is known before layout, which saves drawing every chart twice.
  const usualWidth = Math.min(useWindowDimensions().width, COLUMN.maxWidth) - CARD_INSET;
  const [width, setWidth] = useState(usualWidth);
  const zoom = Math.max(1, Math.min(scale, width / NARROWEST_LAYOUT));
  const drawing = useMemo(() => drawChart(chart, width / zoom), [chart, width, zoom]);
  const cursorX = selectedRow === undefined ? undefined : drawing.rowsX[selectedRow];
  return (
    <Scrubber
      accessible
      role="img"
      aria-label={`${chart.title} chart`}
      style={{ height: drawing.height * zoom }}
      // A tab that is out of sight measures 0.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(Math.round(layout.width))}
      onPoint={onSelectRow && ((x) => onSelectRow(nearestRow(drawing, x / zoom)))}
    >
      {cursorX !== undefined && (
        <View
          style={[
            styles.cursor,
            {
              left: cursorX * zoom - 0.5,
              top: drawing.plotTop * zoom,
              height: (drawing.plotBottom - drawing.plotTop) * zoom,
            },
          ]}
        />
      )}
      <View aria-hidden style={styles.picture}>
        <Picture drawing={drawing} zoom={zoom} />
      </View>
    </Scrubber>
  );
}

const useStyles = themedStyles((colors) => ({
  // Untouchable, so that a tap's position is always measured from the chart's own corner.
  picture: { position: 'absolute', pointerEvents: 'none' },
  cursor: {
    position: 'absolute',
    width: 1,
    backgroundColor: colors.quiet,
    opacity: 0.7,
    pointerEvents: 'none',
  },
}));
