import { COLLECTIONS } from '@symptom-diary/core/records';
import stored from './fixtures/format-1.json';
import { Phone } from './support/phone';

// The fixture is what format 1 wrote. Never regenerate it: add a migration that opens it.
test('a store of format 1 opens whole, unsent writes and settings too', async () => {
  const phone = new Phone({ url: 'http://127.0.0.1' });
  phone.isOffline = true;
  phone.disk.values = new Map(Object.entries(stored.values));
  phone.disk.secret = stored.secret;
  await phone.launch();

  for (const collection of COLLECTIONS) {
    expect(stored.shown[collection]).not.toHaveLength(0);
    expect(await phone.list(collection)).toEqual(stored.shown[collection]);
  }
  expect(phone.status).toMatchObject({ complete: true, unsent: 2, notice: undefined });
  expect(phone.diary.profile).toMatchObject({ displayName: 'Zoë', plateletReference: 50 });
  expect(phone.device.account.preferences).toEqual({ appearance: 'light' });
  await phone.device.standDown();
});
