import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

export function Mark(): ReactElement {
  return <Image aria-hidden alt="" source={require('../../../assets/splash.png')} style={styles.mark} />;
}

const styles = StyleSheet.create({ mark: { width: 104, height: 104, alignSelf: 'center' } });
