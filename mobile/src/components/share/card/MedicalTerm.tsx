import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from '@/components/common/Text';
import { cappedTextSize } from '@/constants/fonts';

const MOST_SCALE = 1.5;

/** Bold text that stops growing before a word like "Hydrochlorothiazide" would split on a small phone. */
export function MedicalTerm(props: TextProps): ReactElement {
  return <Text {...props} variant="strong" maxFontSizeMultiplier={MOST_SCALE} style={styles.term} />;
}

const styles = StyleSheet.create({
  term: { fontSize: cappedTextSize(16, MOST_SCALE), lineHeight: cappedTextSize(22, MOST_SCALE) },
});
