import { Dimensions, PixelRatio } from 'react-native';
import type { TextScaleService } from './types';

export const textScale: TextScaleService = {
  read: () => PixelRatio.getFontScale(),
  subscribe(onChange) {
    const subscription = Dimensions.addEventListener('change', onChange);
    return () => subscription.remove();
  },
};
