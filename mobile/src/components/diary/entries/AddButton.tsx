import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/theme';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { AddMenu } from './AddMenu';

export function AddButton(): ReactElement {
  const colors = useColors();
  const [open, setOpen] = useState(false);

  return (
    <>
      <Touchable aria-label="Add" aria-expanded={open} onPress={() => setOpen(true)} style={styles.button}>
        <LinearGradient colors={[colors.gold, colors.goldDeep]} style={styles.ground} />
        <Icon name="add" size={30} tone="onFill" />
      </Touchable>
      {open && <AddMenu onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.3)',
  },
  ground: { ...StyleSheet.absoluteFillObject, borderRadius: RADIUS.round },
});
