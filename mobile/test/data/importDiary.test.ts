import { diaryJson } from '@symptom-diary/core/export';
import { readDiaryFile, UnreadableFileError } from '@symptom-diary/core/import';
import { COLLECTIONS } from '@symptom-diary/core/records';
import { buildSummary, SUMMARY_SECTIONS, summaryCsv, summaryHtml } from '@symptom-diary/core/summary';
import { toStamp } from '@symptom-diary/core/time';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { generateDiary } from '../../../bench/diary';
import { PLAN_ID, samples } from '../../../server/test/support/samples';
import { importDiary, previewImport } from '@/data/diary/importing';
import { count, log, plan, setUpWorld, syncAll, values } from './support/world';

const world = setUpWorld();

/** As release 1.0 wrote it. */
const FORMAT_1 = readFileSync(`${__dirname}/fixtures/export-format-1.json`, 'utf8');
/** As release 1.1 wrote it, with every type and field. */
const FORMAT_2 = readFileSync(`${__dirname}/fixtures/export-format-2.json`, 'utf8');
const TODAY = '2024-04-10';

const otherAccount = () => world.phone(`${randomUUID()}@example.org`);
const read = (file) =>
  readDiaryFile(Buffer.from(typeof file === 'string' ? file : JSON.stringify(file)), new Date());
const bringIn = async (phone, file, onProgress?) => importDiary(phone.diary, await read(file), onProgress);
const preview = async (phone, file) => previewImport(phone.diary, await read(file));
const fileOf = (records) => ({ ...JSON.parse(FORMAT_1), records });

async function exportOf(phone) {
  const lists = await Promise.all(COLLECTIONS.map(async (name) => [name, await phone.list(name)]));
  const records = Object.fromEntries(lists);
  return JSON.parse(diaryJson({ exportedAt: toStamp(new Date()), profile: phone.diary.profile, records }));
}

/** A version counts the writes of one account. */
const unversioned = ({ records }) =>
  COLLECTIONS.map((name) => (records[name] ?? []).map((record) => ({ ...record, version: 0 })));

function summaryOf({ profile, records }) {
  const range = { from: '2024-01-01', to: TODAY };
  const sections = Object.keys(SUMMARY_SECTIONS);
  const request: any = { range, sections, today: TODAY, profile, records, scheduledLogs: records.doses };
  return [summaryHtml(buildSummary(request)), summaryCsv(request)];
}

test('export, import into an empty account and export again gives the same records and summary', async () => {
  const shapes = fc.record({ days: fc.integer({ min: 0, max: 60 }), seed: fc.integer({ min: 1, max: 1e6 }) });
  const texts = fc.string({ unit: 'grapheme', maxLength: 12 }).map((text) => `=${text}.`);
  const property = fc.asyncProperty(shapes, texts, fc.nat(100), async (shape, text, plateletReference) => {
    await world.reset();
    const { token } = await world.server.signIn(world.email);
    const generated = generateDiary({ ...shape, today: TODAY });
    for (const collection of COLLECTIONS) {
      const writes = (generated[collection] ?? []).map(({ id, createdAt, updatedAt, ...fields }) => ({
        collection,
        id,
        createdAt,
        updatedAt,
        fields,
      }));
      const headers = { authorization: `Bearer ${token}` };
      await world.server.app.inject({ method: 'POST', url: '/changes', body: { writes }, headers });
    }
    const old = await world.phone();
    for (const [collection, fields] of Object.entries(samples(text)))
      await old.save(collection, fields, collection === 'plans' ? PLAN_ID : undefined);
    const limit = { takenAt: '2024-03-02', value: 5, below: true, source: 'lab' };
    await Promise.all([old.save('platelets', limit), old.save('platelets', limit)]);
    await old.save('events', { type: 'splenectomy', date: '2021' });
    await old.diary.saveProfile({
      displayName: text,
      allergies: text,
      diagnosisYear: 2020,
      diagnosisMonth: 5,
      plateletReference,
    });
    await old.sync();
    const first = await exportOf(old);
    expect(first.records.doses.length).toBeGreaterThan(generated.doses.length);

    const email = `${randomUUID()}@example.org`;
    const moved = await world.phone(email);
    await bringIn(moved, first);
    await moved.sync();
    const second = await exportOf(await world.phone(email));
    expect(unversioned(second)).toEqual(unversioned(first));
    expect(second.profile).toMatchObject({
      allergies: first.profile.allergies,
      diagnosisMonth: 5,
      plateletReference,
    });
    expect(summaryOf(second)).toEqual(summaryOf(first));
    expect((await read(first)).unknownFields).toEqual([]);
    expect(await preview(moved, first)).toMatchObject({
      added: [],
      updated: [],
      newerHere: [],
      leftOut: [],
      profile: undefined,
    });
  });
  await fc.assert(property, { seed: 14, numRuns: 10, endOnFailure: true });
});

test.each([
  [1, FORMAT_1],
  [2, FORMAT_2],
])(
  'an export of format %i comes in whole, with the times at which its records were made',
  async (_, file) => {
    const phone = await world.phone();
    expect(await read(file)).toMatchObject({ leftOut: [], unknownFields: [] });
    await bringIn(phone, file);
    await phone.sync();
    expect(unversioned(await exportOf(await world.phone()))).toEqual(unversioned(JSON.parse(file)));
    const { id, createdAt, updatedAt, changedAt, version, onboardedAt } = phone.diary.profile;
    const ofThisAccount = { id, createdAt, updatedAt, changedAt, version, onboardedAt, email: world.email };
    expect(phone.diary.profile).toEqual({ ...JSON.parse(file).profile, ...ofThisAccount });
  },
);

test.each(['utf8', 'utf16le'] as const)(
  'an export that Notepad saved as %s reads the same',
  async (encoding) => {
    const saved = Buffer.from(`\uFEFF${FORMAT_1.replaceAll('\n', '\r\n')}`, encoding);
    expect(await readDiaryFile(saved, new Date())).toEqual(await read(FORMAT_1));
  },
);

describe('what has changed since the export stands', () => {
  async function exportThenChange() {
    const [phone, stale] = [await world.phone(), await world.phone()];
    stale.isOffline = true;
    const [edited, removed] = [
      await phone.save('platelets', count(1)),
      await phone.save('platelets', count(2)),
    ];
    const { id } = await phone.save('plans', plan());
    await phone.save('doses', log(id));
    await phone.sync();
    const file = await exportOf(phone);
    file.records.doses.push({ ...file.records.doses[0], id: randomUUID() });
    await phone.save('platelets', count(11), edited.id);
    await phone.diary.delete('platelets', removed.id);
    await phone.diary.delete('plans', id);
    await phone.sync();
    return { phone, stale, file };
  }

  test('on a device that knows of it, also after a restart', async () => {
    const { phone, file } = await exportThenChange();
    await phone.launch();
    const { newerHere, deleted } = await preview(phone, file);
    expect([newerHere.length, deleted.length]).toEqual([1, 4]);
    expect(await bringIn(phone, file)).toBe(0);
  });

  test('on a device that has not heard of it', async () => {
    const { phone, stale, file } = await exportThenChange();
    expect(await bringIn(stale, file)).toBe(5);
    await syncAll(stale, phone);
    for (const device of [stale, phone]) {
      expect(values(await device.list('platelets'))).toEqual([11]);
      expect([await device.list('plans'), await device.list('doses'), device.diary.outbox.all()]).toEqual([
        [],
        [],
        [],
      ]);
    }
  });
});

test('a later export brings its edits, and a count typed in both diaries is not doubled', async () => {
  const [old, moved] = [await world.phone(), await otherAccount()];
  const { id } = await old.save('platelets', count(1));
  await old.save('platelets', count(40, '2024-03-20'));
  await moved.save('platelets', { ...count(40), takenAt: '2024-03-20' });
  expect(await bringIn(moved, await exportOf(old))).toBe(1);
  await moved.sync();
  await old.save('platelets', count(2), id);
  expect(await bringIn(moved, await exportOf(old))).toBe(1);
  await moved.sync();
  expect(values(await moved.list('platelets'))).toEqual([2, 40]);
  expect([moved.diary.conflicts.all(), moved.diary.outbox.all()]).toEqual([[], []]);
});

test('the profile gains what it lacks, and keeps what it has or has cleared since', async () => {
  const phone = await world.phone();
  await phone.diary.saveProfile({ displayName: 'Mine', diagnosisYear: 2020 });
  const profile = {
    displayName: 'Theirs',
    diagnosisYear: 2020,
    diagnosisMonth: 5,
    allergies: 'Latex',
    plateletReference: 20,
  };
  const file = { ...fileOf({}), profile };
  await bringIn(phone, file);
  expect(phone.diary.profile).toMatchObject({ ...profile, displayName: 'Mine' });
  await phone.diary.saveProfile({ allergies: undefined, plateletReference: 30 });
  expect((await preview(phone, file)).profile).toBeUndefined();
});

test('an import that is cut short offline is finished by the next', async () => {
  const phone = await world.phone();
  phone.isOffline = true;
  const file = fileOf(generateDiary({ days: 365, seed: 1, today: TODAY }));
  const total = Object.values(file.records).flat().length;
  await expect(bringIn(phone, file, () => Promise.reject(new Error('Closed')))).rejects.toThrow('Closed');
  await phone.launch();
  expect(await bringIn(phone, file)).toBe(total - 1000);
  await syncAll(phone);
  expect(Object.values((await exportOf(await world.phone())).records).flat()).toHaveLength(total);
});

test('a bad record is left out alone, with its place and the reason', async () => {
  const { platelets, doses } = JSON.parse(FORMAT_1).records;
  const good = { ...platelets[0], analyser: 'XN' };
  const file = fileOf({
    platelets: [good, { ...good, value: 25_000 }, { ...good, id: 'x' }, good],
    doses: [doses[0]],
    scans: [{}],
  });
  expect(await read({ ...file, caveat: 'Not synced.' })).toMatchObject({
    unknownFields: ['analyser'],
    caveat: 'Not synced.',
  });
  const { added, leftOut } = await preview(await world.phone(), file);
  expect(added).toHaveLength(1);
  expect(leftOut.map(({ what, message }) => `${what}: ${message}`)).toEqual(
    [
      /^scans: 1 record .* newer/,
      /^Number 2 of the platelet counts: .*2,?000/,
      /^Number 3 .*UUID/,
      /^Number 4 .*twice/,
      /dose logs: Treatment is not/,
    ].map((words) => expect.stringMatching(words)),
  );
});

test.each([
  ['nothing', '', /not a full export/],
  ['a CSV', 'Date,Count\n2024-01-01,5', /Import counts/],
  ['another program’s JSON', '{"records":{}}', /not a full export/],
  ['half an export', FORMAT_1.slice(0, 900), /cut short/],
  ['a newer format', { ...fileOf({}), formatVersion: 3 }, /newer version/],
  ['another unit', { ...fileOf({}), plateletUnit: '/µL' }, /counts are not in/],
  ['no records', fileOf(null), /damaged/],
])('a file with %s is refused', (_, file, reason) => expect(read(file)).rejects.toThrow(reason));

test('any value in any place gives a preview or a refusal', async () => {
  const phone = await world.phone();
  const placesIn = (holder) =>
    Object.entries(holder).flatMap(([key, value]) => [
      { holder, key },
      ...(value && typeof value === 'object' ? placesIn(value) : []),
    ]);
  const property = fc.asyncProperty(fc.nat(), fc.jsonValue({ maxDepth: 2 }), async (at, value) => {
    const file = JSON.parse(FORMAT_1);
    const places = placesIn(file);
    const { holder, key } = places[at % places.length];
    holder[key] = value;
    await preview(phone, file).catch((error) => expect(error).toBeInstanceOf(UnreadableFileError));
  });
  await fc.assert(property, { seed: 14, numRuns: 1000 });
});
