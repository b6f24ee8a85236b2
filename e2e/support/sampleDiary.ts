import { sixYears, type SampleDiary } from '../../core/test/diaries';
import { sendDiary } from '../../server/test/support/sendDiary';
import { test as base } from './treatments';

/** With the browser and the server both running on from the sample diary's morning, in its zone. */
export const test = base.extend<{ sample: SampleDiary; storeSample: () => Promise<void> }>({
  sample: [sixYears(), { option: true }],
  timezoneId: ({ sample }, use) => use(sample.timeZone),

  async now({ sample }, use) {
    const shift = Date.parse(sample.now) - Date.now();
    await use(() => new Date(Date.now() + shift));
  },
  storeSample: ({ sample, server, api }, use) => use(() => sendDiary(server.direct().url, api.token, sample)),
});
