import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { textSize } from '@/constants/fonts';
import type { FieldProps } from '@/components/common/fields/Field';
import { NumberField, TextField } from '@/components/common/fields/TextField';
import { Inline } from '@/components/common/Stack';

type Bound = Omit<FieldProps<string>, 'label'>;

/** An amount beside its unit. Without `amount`, the unit stands alone. */
export function AmountFields({ amount, unit }: { amount?: Bound; unit: Bound }): ReactElement {
  return (
    <Inline style={styles.pair}>
      {amount && <NumberField decimal label="Amount" style={styles.amount} {...amount} />}
      <TextField label="Unit" autoCapitalize="none" autoCorrect={false} style={styles.unit} {...unit} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  amount: { flexGrow: 3, flexShrink: 1, flexBasis: textSize(150) },
  unit: { flexGrow: 1, flexShrink: 1, flexBasis: textSize(100) },
});
