import type { Figure, Summary, SummaryBlock } from '@symptom-diary/core/summary';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChartCanvas } from '@/components/trends/charts/ChartCanvas';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Inline, Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { textSize } from '@/constants/fonts';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';
import { PreviewTable } from './PreviewTable';

function FigureTile({ label, value, unit, detail }: Figure): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" tone="quiet">
        {label}
      </Text>
      <Text variant="title">
        {value}{' '}
        <Text variant="caption" tone="quiet" style={styles.unit}>
          {unit}
        </Text>
      </Text>
      <Text variant="caption">{detail}</Text>
    </View>
  );
}

function Block({ block }: { block: SummaryBlock }): ReactElement {
  return (
    <Card title={block.title}>
      {!!block.caption && (
        <Text variant="caption" tone="quiet">
          {block.caption}
        </Text>
      )}
      {'chart' in block ? (
        <ChartCanvas chart={block.chart} />
      ) : (
        block.table.rows.length > 0 && <PreviewTable table={block.table} />
      )}
    </Card>
  );
}

/** Everything that the PDF will say, laid out for a phone. */
export const SummaryPreview = memo(function SummaryPreview({ summary }: { summary: Summary }): ReactElement {
  const styles = useStyles();
  return (
    <Stack role="region" aria-label="Preview">
      <Card title={summary.title}>
        <Stack gap="xs">
          <Text variant="title">{summary.name}</Text>
          <Text variant="strong">{summary.range}</Text>
          <Text variant="caption" tone="quiet">
            {summary.provenance}
          </Text>
        </Stack>
        {!!summary.caveat && <Notice message={summary.caveat} />}
        {summary.figures.length > 0 && (
          <Inline style={styles.figures}>
            {summary.figures.map((figure) => (
              <FigureTile key={figure.label} {...figure} />
            ))}
          </Inline>
        )}
      </Card>
      {summary.blocks.map((block) => (
        <Block key={block.title} block={block} />
      ))}
    </Stack>
  );
});

const useStyles = themedStyles((colors) => ({
  figures: { alignItems: 'stretch' },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textSize(120),
    padding: SPACE.md,
    borderRadius: RADIUS.row,
    backgroundColor: colors.raised,
  },
  unit: { letterSpacing: 0 },
}));
