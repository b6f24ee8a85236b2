import { erasableServices } from '../services/erasers';
import { whenIdle } from '../services/idle';
import { secrets } from '../services/secrets';
import { storage } from '../services/storage';
import type { Platform } from './account/platform';
import { createApi } from './api';
import { eraseFailures } from './failureLog';

// A phone build is given its server's address. A browser is served by that server.
export const serverAddress = process.env.EXPO_PUBLIC_API_URL ?? globalThis.location?.origin ?? '';

export const thisPlatform: Platform = {
  store: storage,
  secrets,
  api: createApi(serverAddress),
  now: () => new Date(),
  afterDrawing: (work) => void whenIdle().then(work),
  cancelReminders: async () => erasableServices().reminders?.erase(),
  async eraseServices() {
    // All are tried, even if one fails.
    const erasures = Object.values(erasableServices()).map((service) => service.erase());
    erasures.push(eraseFailures(storage));
    await Promise.allSettled(erasures);
    await Promise.all(erasures);
  },
};
