import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Button } from './Button';

/** For a card's `aside`. It fits a thumb without making the title's line taller. */
export function TitleButton(
  props: Pick<ComponentProps<typeof Button>, 'label' | 'aria-label' | 'onPress'>,
): ReactElement {
  return <Button {...props} compact variant="plain" style={styles.inTitleLine} />;
}

const styles = StyleSheet.create({ inTitleLine: { marginVertical: -14, marginHorizontal: -SPACE.sm } });
