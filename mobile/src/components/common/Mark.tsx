import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

export function Mark(): ReactElement {
  return <Image aria-hidden alt="" source={require('../../../assets/splash.png')} style={styles.mark} />;
}

const styles = StyleSheet.create({ mark: { width: 84, height: 84, alignSelf: 'center' } });
