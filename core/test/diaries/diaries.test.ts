import { checkProfile, checkRecord, COLLECTIONS, formatCount, presentAnywhere } from '../../src/records';
import { daysBetween, dayOf } from '../../src/time';
import { sixYears, TODAY, twentySeconds, watchedChild } from '.';

describe.each([sixYears, watchedChild, twentySeconds])('%p', (generate) => {
  test.each([1, 2, 3])('holds only what the app would store, with seed %i', (seed) => {
    const { profile, records, now } = generate(seed);
    const present = presentAnywhere(new Date(now));
    expect(checkProfile(profile, present)).toEqual({ ok: true, value: profile });
    for (const collection of COLLECTIONS) {
      for (const { id: _id, version: _version, createdAt, updatedAt: _updatedAt, ...fields } of records[
        collection
      ]) {
        expect(checkRecord(collection, fields, present)).toEqual({ ok: true, value: fields });
        expect(Date.parse(createdAt)).toBeLessThan(Date.parse(now));
      }
    }
  });

  test('follows from its seed', () => {
    expect(generate(1)).toEqual(generate(1));
    expect(generate(2)).not.toEqual(generate(1));
  });
});

test('six years: low counts, a changing weekly amount, long periods and tests booked ahead', () => {
  const { platelets, doses, bleeds, wellbeing, appointments } = sixYears().records;
  expect(Math.abs(platelets.length - 200)).toBeLessThan(10);
  expect(platelets.map(formatCount)).toEqual(expect.arrayContaining(['<5', '<10', '780']));
  expect(platelets.filter(({ value }) => value < 60).length).toBeGreaterThan(140);
  expect(doses).toHaveLength(52);
  expect(platelets.map(({ takenAt }) => takenAt).slice(-52)).toEqual(doses.map((dose) => dose.scheduledDate));
  expect(new Set(doses.map(({ amount }) => amount)).size).toBeGreaterThan(5);
  const lengths = bleeds.map(({ occurredAt, lastDay }) =>
    lastDay ? daysBetween(dayOf(occurredAt), lastDay) + 1 : 1,
  );
  expect(Math.max(...lengths)).toBe(9);
  expect(wellbeing.length / 365).toBeCloseTo(0.5, 1);
  expect(appointments.filter(({ at, type }) => at > TODAY && type === 'labDraw')).toHaveLength(10);
});

test('the child: bruises fall from 24 large to 2 small, then clear days follow', () => {
  const { bruises, events, platelets, plans } = watchedChild().records;
  expect([bruises[0], bruises.at(-1)]).toMatchObject([
    { count: 24, size: 'large' },
    { count: 2, size: 'small' },
  ]);
  const clearDays = events.filter(({ type }) => type === 'clearDay').map(({ date }) => date);
  expect(new Set([...bruises.map(({ occurredAt }) => dayOf(occurredAt)), ...clearDays]).size).toBe(42);
  expect(platelets.map(({ value }) => value)).toEqual([6, 8, 11, 14, 25, 38]);
  expect(plans).toEqual([]);
});
