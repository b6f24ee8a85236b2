import { KIND_LOOKS, kindMark, type Kind } from '@symptom-diary/core/entries';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScheme } from '@/hooks/theme';
import { Icon, type IconName } from './Icon';
import { Path, Svg } from './svg';

const ICONS: Record<Kind, IconName> = {
  platelets: 'flask-outline',
  bruises: 'bandage-outline',
  petechiae: 'keypad-outline',
  bleeds: 'water-outline',
  wellbeing: 'happy-outline',
  doses: 'medkit-outline',
  appointments: 'calendar-outline',
  events: 'flag-outline',
  activity: 'walk-outline',
};

interface KindIconProps {
  kind: Kind;
  size?: number;
}

/** The kind's icon, on the shape and in the colour that it has on a chart. */
export const KindIcon = memo(function KindIcon({ kind, size = 40 }: KindIconProps): ReactElement {
  const color = KIND_LOOKS[kind][useScheme()];
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-23 -23 46 46" style={styles.shape}>
        <Path
          d={kindMark(kind, 0, 0, 20)}
          fill={color}
          fillOpacity={0.14}
          stroke={color}
          strokeOpacity={0.55}
          strokeLinejoin="round"
        />
      </Svg>
      <Icon name={ICONS[kind]} size={size * 0.45} color={color} />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  shape: { position: 'absolute' },
});
