import { useEffect, useState, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { themedStyles } from '@/hooks/theme';
import { Mark } from '../common/Mark';

/** Hides the diary whenever the app is not in front, so that the app switcher's picture shows none of it. */
export function SwitcherCover(): ReactElement | null {
  const styles = useStyles();
  const [covered, setCovered] = useState(false);

  useEffect(() => {
    if (Platform.OS === 'web') return;
    const change = AppState.addEventListener('change', (state) => setCovered(state !== 'active'));
    return () => change.remove();
  }, []);

  if (!covered) return null;
  return (
    <View testID="switcher-cover" style={styles.cover}>
      <Mark />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { ...StyleSheet.absoluteFillObject, justifyContent: 'center', backgroundColor: colors.page },
}));
