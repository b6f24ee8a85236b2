import type { Conventions } from '@symptom-diary/core/time';

export interface RegionService {
  /** Such as `US`, or empty. */
  code(): string;
  /** As they are now: the user can change them while the app runs. */
  conventions(): Conventions;
}
