import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { textSize } from '@/constants/fonts';
import { TYPE } from '@/constants/typography';
import { SPACE } from '@/constants/layout';
import { useTextScale } from '@/hooks/textScale';
import { Button, IconButton } from '@/components/common/Button';
import { Inline } from '@/components/common/Stack';

interface FieldRowProps {
  /** Fields styled with `SHARE_OF_ROW`. */
  children: ReactNode;
  remove?: { label: string; onPress: () => void };
}

/** Fields side by side, with a button that takes the row away. */
export function FieldRow({ children, remove }: FieldRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Inline style={styles.fields}>{children}</Inline>
      {remove && (
        <View>
          <View style={styles.labelSpace} />
          <IconButton icon="remove-circle-outline" tone="quiet" {...remove} />
        </View>
      )}
    </View>
  );
}

interface AddRowProps {
  label: string;
  onPress: () => void;
  /** Inside a `FieldRow`, level with the field's box. */
  beside?: boolean;
}

export function AddRow({ beside, ...button }: AddRowProps): ReactElement {
  const { isCrowded } = useTextScale();
  return (
    <View>
      {beside && !isCrowded && <View style={styles.labelSpace} />}
      <Button compact variant="plain" icon="add-circle-outline" {...button} style={!beside && styles.add} />
    </View>
  );
}

export function without<T>(items: T[], index: number): T[] {
  return items.filter((_, at) => at !== index);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  fields: { flex: 1, alignItems: 'flex-start' },
  labelSpace: { height: TYPE.label.lineHeight, marginBottom: SPACE.md },
  share: { flexGrow: 1, flexShrink: 1, flexBasis: textSize(110) },
  add: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});

export const SHARE_OF_ROW = styles.share;
