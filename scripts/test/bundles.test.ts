// Each phone's release bundle, run against the real server. It shows nothing of layout or native behaviour.
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { addDays, formatMonth, localDay, toInstant } from '@symptom-diary/core/time';
import { startTestServer, type TestServer } from '../../server/test/support/testServer';
import { UNICODE_TEXT, workbookOf } from './bundles/countFiles';
import { loadBundle, Phone } from './bundles/phone';
import { FORMS, PLAN, SCREENS } from './bundles/screens';
import { ROOT } from './support';

const ROUTE_FILES = readdirSync(path.join(ROOT, 'mobile/app'), { recursive: true, encoding: 'utf8' })
  .map((file) => file.replaceAll(path.sep, '/'))
  .filter((file) => file.endsWith('.tsx') && !/(_layout|\+native-intent|\+html)\.tsx$/.test(file));

let server: TestServer, phone: Phone, token: string, planId: string;

const call = (method, url: string, body?: object) =>
  server.app.inject({ method, url, body, headers: { authorization: `Bearer ${token}` } });

const open = (link: string) => phone.open(link.replace('PLAN', planId));

const serverHas = (collection: string, fields: object) =>
  phone.eventually(async () => {
    const answer = (await call('GET', `/${collection}`)).json();
    expect(answer.items ?? [answer]).toContainEqual(expect.objectContaining(fields));
  });

const serverHasNo = (collection: string) =>
  phone.eventually(async () => expect((await call('GET', `/${collection}`)).json().items).toEqual([]));

async function addCount(value: string) {
  await phone.press('Add', /^Platelet count/);
  await phone.type('Platelet count', value);
  await phone.press(/^Save/);
}

async function turnOnReminders() {
  await phone.press('Settings');
  await phone.switchOn(/^Dose reminders/);
  await phone.eventually(() => expect(phone.device.reminders.size).toBeGreaterThan(0));
}

describe.each(['android', 'ios'] as const)('the %s bundle', (platform) => {
  const bundle = loadBundle(platform);

  describe('after sign-in', () => {
    beforeEach(async () => {
      const email = 'patient@example.org';
      server = await startTestServer();
      ({ token } = await server.signIn(email));
      planId = randomUUID();
      const createdAt = `${PLAN.startDate}T00:00:00Z`;
      await call('POST', '/changes', {
        writes: [{ collection: 'plans', id: planId, fields: PLAN, createdAt }],
      });

      phone = new Phone(bundle, server.url);
      await phone.launch();
      await phone.type('Email', email);
      await phone.press(/^Send code/);
      await phone.type('Code', server.codeFor(email));
      await phone.press('Sign in', /Start my diary/);
      await phone.sees('Latest platelet count');
      expect(phone.device.showsSplash).toBe(false);
    });

    afterEach(async () => {
      await phone.settle();
      const problems = phone.takeProblems();
      await server.close();
      expect(problems).toEqual([]);
    });

    test.each(SCREENS)('opens %s', async (link, words) => {
      await open(link);
      await phone.sees(words);
    });

    test.each(FORMS)('saves $link, and draws each tab with it', async ({ link, fill, saved }) => {
      await open(link);
      await fill(phone);
      await phone.press(/^Save/);
      await serverHas(...saved);
      await open('/');
      await phone.press('Diary', 'Treatments', 'Trends', '12 months');
    });

    test('restores a half-filled form after a relaunch, and forgets it once saved', async () => {
      const drafts = () => [...phone.device.storage.keys()].filter((key) => key.includes('/drafts/'));
      await phone.press('Add', /^Platelet count/);
      await phone.type('Platelet count', '137');
      await phone.moveTo('background');
      expect(drafts()).toHaveLength(1);

      phone = await phone.relaunch();
      await open('/log/platelets');
      await phone.sees('Draft restored');
      await phone.press(/^Save$/);
      await serverHas('platelets', { value: 137 });
      expect(drafts()).toEqual([]);
    });

    test('ticks an earlier dose, and undoes the tick', async () => {
      await phone.press('Yesterday: 1 dose not logged', /^Mark taken: /, 'At the scheduled time');
      await serverHas('doses', { status: 'taken', amount: PLAN.dose });
      await phone.press('Undo');
      await serverHasNo('doses');
    });

    test('edits an entry, and deletes it through a dialog', async () => {
      await addCount('137');
      await phone.press('Diary', /\b137\b/);
      await phone.type('Platelet count', '138');
      await phone.press(/^Save/);
      await serverHas('platelets', { value: 138 });
      await phone.press(/\b138\b/, 'Delete', 'Delete');
      await serverHasNo('platelets');
    });

    test('goes to a month, and searches the diary', async () => {
      await addCount('137');
      await phone.press('Diary', 'Go to a month', formatMonth(localDay(new Date())), 'Search');
      await phone.type('Search for', 'PLATELÉT');
      await phone.sees('1 entry');
    });

    test('signs out, and then opens the privacy page but no part of the diary', async () => {
      await phone.press('Settings', /^Sign out(?! other)/, 'Sign out');
      await open('/log/platelets');
      await phone.find(/TextInput/, 'Email');
      await open('/privacy');
      await phone.sees('Delete an account');
    });

    test('takes a day from the date picker', async () => {
      await open('/log/wellbeing');
      await phone.pickDayBefore('Date');
      await phone.press('More fatigue', 'Okay', /^Save/);
      await serverHas('wellbeing', { date: addDays(localDay(new Date()), -1) });
    });

    test('keeps a count made offline through a relaunch, charts it, and sends it once back online', async () => {
      await phone.setOnline(false);
      await addCount('137');
      phone = await phone.relaunch();
      await phone.press('Diary');
      await phone.sees('137');
      await phone.press('Trends');
      await phone.find(/RNSVGPath/);
      await phone.sees('137');
      await serverHasNo('platelets');
      await phone.setOnline(true);
      await serverHas('platelets', { value: 137 });
    });

    test('sets reminders, and opens the dose when one is tapped', async () => {
      await turnOnReminders();
      await phone.tapReminder([...phone.device.reminders.values()][0]);
      await phone.sees(/Medication dose.*Prednisolone/);
    });

    test('reads activity, hides while away, and catches up on a return to the foreground', async () => {
      const isCovered = () => phone.views.inSight().some(({ props }) => props.testID === 'switcher-cover');
      await phone.press('Settings', 'Connect', 'Today');
      await serverHas('activity', { steps: 4321, activeMinutes: 10, distanceM: 900 });

      await phone.moveTo('background');
      expect(isCovered()).toBe(true);
      phone.device.stepsToday = 6000;
      await call('POST', '/platelets', { takenAt: toInstant(new Date()), value: 137, source: 'lab' });

      await phone.moveTo('active');
      expect(isCovered()).toBe(false);
      await phone.sees('137');
      await serverHas('activity', { steps: 6000 });
    });

    test('shares and emails a summary, and exports the diary', async () => {
      const holdingCount = (ending: RegExp) => ({
        uri: expect.stringMatching(ending),
        text: expect.stringContaining('137'),
      });
      await addCount('137');
      await phone.press(
        'Settings',
        'Export JSON',
        /^Share summary/,
        /^Share PDF/,
        /^Share CSV/,
        /^Email PDF/,
      );
      expect(phone.device.shared).toEqual([/\.json$/, /\.pdf$/, /\.csv$/].map(holdingCount));
      expect(phone.device.mailed).toContainEqual(holdingCount(/\.pdf$/));
    });

    test('previews a long workbook, imports UTF-16 text, and undoes that after a relaunch', async () => {
      await open('/import/counts');
      phone.device.chosen = { name: 'long.xlsx', content: workbookOf(6000) };
      await phone.press('Choose a file');
      await phone.sees(/6000 new counts.*1 Jan 1980 to .* 5 to 404/);

      phone.device.chosen = { name: 'counts.txt', content: UNICODE_TEXT };
      await phone.press('Start again', 'Choose a file', 'Import 1 count');
      await serverHas('platelets', { takenAt: '2021-05-03', value: 5, below: true, note: 'Café' });
      const ownDocuments = ['content://documents/long.xlsx', 'content://documents/counts.txt'];
      expect([...phone.device.files.keys()]).toEqual(platform === 'android' ? ownDocuments : []);

      phone = await phone.relaunch();
      await open('/import/counts');
      await phone.press(/^Undo import/);
      await serverHasNo('platelets');
    });

    test('imports a full export', async () => {
      const content = readFileSync(path.join(ROOT, 'mobile/test/data/fixtures/export-format-1.json'));
      phone.device.chosen = { name: 'export.json', content };
      await open('/import/diary');
      await phone.press('Choose a file', /^Import \d+ records/);
      await serverHas('doses', { note: 'Café' });
    });

    test('deletes the account at the second try, and leaves nothing on the phone', async () => {
      const { storage, keychain, files, reminders } = phone.device;
      await addCount('137');
      await turnOnReminders();
      await phone.press('Export JSON', /^Delete my data/, /^Delete my data/);
      await phone.type('Type DELETE to confirm', 'DELETE');
      // The deletion takes the problem log with it.
      expect(phone.takeProblems()).toEqual([]);

      await phone.setOnline(false);
      await phone.press(/^Delete everything/);
      await phone.sees('Deletion not finished');
      await phone.setOnline(true);
      await phone.find(/TextInput/, 'Email');
      expect((await call('GET', '/profile')).statusCode).toBe(401);
      expect([storage, keychain, files, reminders].flatMap((kept) => [...kept.keys()])).toEqual([]);
    });

    test('logs an unhandled rejection, and logs an uncaught error before it ends the app', async () => {
      const { app } = phone.device;
      phone.rejectionTracker.onUnhandled(1, new app.RangeError('Rejected'));
      app.ErrorUtils.reportFatalError(new app.TypeError('Thrown'));
      await phone.settle();
      expect(phone.takeProblems()).toEqual(
        expect.arrayContaining([
          expect.stringMatching(/^Fatal: TypeError: Thrown/),
          'Logged: Uncaught error (TypeError)',
          'Logged: Unhandled rejection (RangeError)',
        ]),
      );
    });
  });

  test('has shown every route in the tests above', () => {
    expect(ROUTE_FILES.filter((file) => !bundle.visited.has(file))).toEqual([]);
  });
});
