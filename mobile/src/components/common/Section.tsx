import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Stack } from './Stack';
import { Text, type Tone } from './Text';

interface SectionLabelProps {
  label: string;
  tone?: Tone;
}

export function SectionLabel({ label, tone = 'quiet' }: SectionLabelProps): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="overline" tone={tone} style={styles.label}>
      {label}
    </Text>
  );
}

export function Section({ children, ...label }: SectionLabelProps & { children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm">
      <SectionLabel {...label} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ label: { marginTop: SPACE.md, marginHorizontal: SPACE.xs } });
