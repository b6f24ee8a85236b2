import { useEffect, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { themedStyles } from '@/hooks/theme';
import { accountStore } from '@/stores/accountStore';
import { Mark } from './Mark';

const useCover = accountStore(() => ({ isAway: false }));

/** A native modal is drawn above the whole app, so each needs one of these as its last child. */
export function CoverWhileAway(): ReactElement | null {
  const styles = useStyles();
  if (!useCover().isAway) return null;
  return (
    <View testID="switcher-cover" style={styles.cover}>
      <Mark />
    </View>
  );
}

/** Hides the diary whenever the app is not in front, so that the app switcher's picture shows none of it. */
export function SwitcherCover(): ReactElement {
  useEffect(() => {
    if (Platform.OS === 'web') return;
    const change = AppState.addEventListener('change', (state) =>
      useCover.setState({ isAway: state !== 'active' }),
    );
    return () => {
      change.remove();
      useCover.setState({ isAway: false });
    };
  }, []);

  return <CoverWhileAway />;
}

const useStyles = themedStyles((colors) => ({
  cover: { ...StyleSheet.absoluteFillObject, justifyContent: 'center', backgroundColor: colors.page },
}));
