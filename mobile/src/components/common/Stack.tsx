import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/layout';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
}

/** Children one under another. */
export function Stack({ gap = 'md', style, ...rest }: StackProps): ReactElement {
  return <View {...rest} style={[{ gap: SPACE[gap] }, style]} />;
}

/** Children side by side. They wrap when the screen is narrow or the text is large. */
export function Inline({ gap = 'sm', style, ...rest }: StackProps): ReactElement {
  return <View {...rest} style={[styles.inline, { gap: SPACE[gap] }, style]} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
