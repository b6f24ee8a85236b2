import type { ViewProps } from 'react-native';

export type RiseInProps = ViewProps & { step?: number };
