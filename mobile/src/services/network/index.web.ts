import type { NetworkService } from './types';

export const network: NetworkService = {
  onChange(listener) {
    window.addEventListener('online', listener);
    window.addEventListener('offline', listener);
  },
};
