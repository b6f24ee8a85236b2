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
  const styles = useStyles();
  return (
    <Card title={block.title || undefined}>
      {'chart' in block && <ChartCanvas chart={block.chart} />}
      {'table' in block && block.table.rows.length > 0 && <PreviewTable table={block.table} />}
      {'figures' in block && (
        <Inline style={styles.figures}>
          {block.figures.map((figure) => (
            <FigureTile key={figure.label} {...figure} />
          ))}
        </Inline>
      )}
      <SmallPrint words={block.caption} />
      {!!block.aside && <Text variant="label">{block.aside}</Text>}
    </Card>
  );
}

function SmallPrint({ words }: { words?: string }): ReactElement | null {
  return words ? (
    <Text variant="caption" tone="quiet">
      {words}
    </Text>
  ) : null;
}

function Header({ summary }: { summary: Summary }): ReactElement {
  return (
    <Card title={summary.title}>
      <Stack gap="xs">
        <Text variant="title">{summary.name}</Text>
        <Text variant="strong">{summary.range}</Text>
        {summary.facts.map(({ lead, detail }) => (
          <Text key={lead} variant="detail">
            <Text variant="label">{lead}</Text>, {detail}
          </Text>
        ))}
        {!!summary.splenectomy && <Text variant="label">{summary.splenectomy}</Text>}
        <SmallPrint words={summary.provenance} />
      </Stack>
      {!!summary.caveat && <Notice message={summary.caveat} />}
    </Card>
  );
}

/** Each page's own words and charts, in one column that a phone can read. */
export const SummaryPreview = memo(function SummaryPreview({ summary }: { summary: Summary }): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="xl" role="region" aria-label="Preview">
      {summary.pages.map(({ label, bands, foot }, index) => (
        <Stack key={label} role="group" aria-label={label}>
          <Inline>
            <View style={styles.rule} />
            <Text role="heading" aria-level={2} variant="label" tone="quiet">
              {label}
            </Text>
            <View style={styles.rule} />
          </Inline>
          {index === 0 && <Header summary={summary} />}
          {bands.flat().map((block, place) => (
            <Block key={`${place} ${block.title}`} block={block} />
          ))}
          <SmallPrint words={foot} />
        </Stack>
      ))}
    </Stack>
  );
});

const useStyles = themedStyles((colors) => ({
  rule: { flexGrow: 1, height: 1, backgroundColor: colors.hairline },
  figures: { alignItems: 'stretch' },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textSize(96),
    justifyContent: 'flex-end',
    padding: SPACE.sm,
    borderRadius: RADIUS.row,
    backgroundColor: colors.raised,
  },
  unit: { letterSpacing: 0 },
}));
