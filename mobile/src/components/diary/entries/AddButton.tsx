import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/theme';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { AddMenu } from './AddMenu';

const SIZE = 50;
export const ADD_BUTTON_ROOM = SIZE + SPACE.xs + SPACE.md;

export function AddButton({ worded }: { worded?: boolean }): ReactElement {
  const colors = useColors();
  const [open, setOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label="Add"
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={[styles.button, worded ? styles.worded : styles.round]}
      >
        <LinearGradient colors={[colors.gold, colors.goldDeep]} style={styles.ground} />
        <Icon name="add" size={28} tone="onFill" />
        {worded && (
          <Text variant="label" tone="onFill">
            Add
          </Text>
        )}
      </Touchable>
      {open && <AddMenu onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    margin: SPACE.xs,
    marginRight: SPACE.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  },
  round: { width: SIZE, height: SIZE, marginVertical: 6 },
  worded: { alignSelf: 'flex-end', gap: SPACE.xs, marginBottom: 0, paddingHorizontal: SPACE.lg },
  ground: { ...StyleSheet.absoluteFillObject, borderRadius: RADIUS.round },
});
