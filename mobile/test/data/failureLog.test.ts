import {
  eraseFailures,
  failuresStored,
  keepFailuresIn,
  logFailure,
  loggedFailures,
  MOST_FAILURES,
} from '../../src/data/failureLog';

const values = new Map();
const store = {
  read: async (keys) => keys.map((key) => values.get(key) ?? null),
  write: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
  remove: async (keys) => keys.forEach((key) => values.delete(key)),
  keys: async () => [...values.keys()],
};
const onDisk = () => [...values.values()].join();

beforeEach(async () => {
  await eraseFailures(store);
  await keepFailuresIn(store);
});

test('kinds, codes and positions are kept, and no words of the error', async () => {
  const cause = new TypeError('Nosebleed at 08:15');
  cause.stack = `TypeError: ${cause.message}\n    at save (https://clinic.example:8443/app/a.js:12:345)`;
  logFailure('Saving', Object.assign(new Error('Not saved', { cause }), { code: 'ada@example.org' }));
  logFailure('Throwing', 'Nosebleed');
  await failuresStored();
  expect(loggedFailures()).toMatchObject([
    { kinds: ['string'] },
    { kinds: ['Error', 'TypeError'], positions: ['12:345'] },
  ]);
  expect(onDisk()).not.toMatch(/Nosebleed|example/);
});

test('repeats are counted, and the oldest give way', async () => {
  const error = new Error();
  for (let task = 0; task <= MOST_FAILURES; task++) logFailure(`Task ${task}`, error);
  await failuresStored();
  logFailure('Task 7', error);
  expect(loggedFailures()).toHaveLength(MOST_FAILURES);
  expect(loggedFailures()[0]).toMatchObject({ task: 'Task 7', count: 2 });
  expect(loggedFailures().at(-1).task).toBe('Task 1');
});

test('what the disk refused is shown, and stored later', async () => {
  await keepFailuresIn({ ...store, write: () => Promise.reject(new Error('Full')) });
  logFailure('Saving', new Error());
  await failuresStored();
  expect(loggedFailures()).toMatchObject([{ count: 1 }]);
  await keepFailuresIn(store);
  expect(JSON.parse(onDisk())).toMatchObject([{ task: 'Saving', count: 1 }]);
});

test('nothing is written during or after an erasure', async () => {
  logFailure('Before', new Error());
  const erased = eraseFailures(store);
  logFailure('During', new Error());
  await erased;
  logFailure('After', new Error());
  await failuresStored();
  expect(values.size).toBe(0);
});
