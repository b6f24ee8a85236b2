// Reanimated is large, so it is loaded once the first screen is up. Until then the menu opens without motion.
import type { ComponentType } from 'react';
import { View, type ViewProps } from 'react-native';
import { logFailure } from '@/stores/failures';

export type Entrance = ComponentType<ViewProps & { step?: number }>;

let entrance: Entrance = View;

export function preloadEntrance(): void {
  import('./RiseIn')
    .then(({ RiseIn }) => (entrance = RiseIn))
    .catch((error) => logFailure('Loading an animation', error));
}

export function currentEntrance(): Entrance {
  return entrance;
}
