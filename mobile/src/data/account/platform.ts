import type { SecretStore } from '../../services/secrets/types';
import type { KeyValueStore } from '../../services/storage/types';
import type { Api } from '../api';

/** All that the data layer needs from the device that it runs on. */
export interface Platform {
  store: KeyValueStore;
  secrets: SecretStore;
  api: Api;
  now(): Date;
  /** Runs `work` once the screen has been drawn. */
  afterDrawing(work: () => void): void;
  cancelReminders(): Promise<void>;
  /** Removes what device services keep outside the store: reminders, files, connections. */
  eraseServices(): Promise<void>;
}
