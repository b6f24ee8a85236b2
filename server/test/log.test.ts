import { DatabaseFailure } from '../src/db/query';
import { logFailure } from '../src/log';

const PRIVATE = 'sam@example.com had a nosebleed\n    at school 10:30:15';

function logged(error) {
  const lines = [];
  logFailure((line) => lines.push(line), 'POST /changes', error);
  expect(lines.join()).not.toMatch(/sam@|nosebleed|school/);
  return lines.join().split('\n');
}

test.each([
  ['TypeError', new TypeError(PRIVATE)],
  ['RangeError ERR_OUT_OF_RANGE', Object.assign(new RangeError(PRIVATE), { code: 'ERR_OUT_OF_RANGE' })],
  ['DatabaseFailure, from TypeError', new DatabaseFailure(new TypeError(PRIVATE))],
])('a %s is logged with where it arose, and without its message', (kind, error) => {
  const [heading, frame] = logged(error);
  expect(heading).toBe(`POST /changes failed: ${kind}`);
  expect(frame).toContain('log.test.ts');
});

test('trouble that its code explains takes one line', () => {
  const full = new DatabaseFailure(Object.assign(new Error(PRIVATE), { code: 'SQLITE_FULL' }));
  expect(logged(full)).toEqual(['POST /changes failed: DatabaseFailure, from Error SQLITE_FULL']);
});

test('a thrown text is logged by its type', () => {
  expect(logged(PRIVATE)).toEqual(['POST /changes failed: string']);
});
