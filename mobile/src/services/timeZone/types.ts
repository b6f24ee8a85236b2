export interface TimeZoneService {
  /** True when the device has changed zone and `Date` has not followed. */
  isStale(): boolean;
  /** Restarts the app's JavaScript, so anything typed and unsaved is lost. */
  refresh(): Promise<void>;
}
