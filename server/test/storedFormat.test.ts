import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CHECKPOINT_HEADER, NO_CHECKPOINT } from '@symptom-diary/core/api';
import { DATABASE_FILE } from '../src/db/open';
import format1 from './fixtures/format-1.json';
import format2 from './fixtures/format-2.json';
import { clientFor } from './support/client';
import { samples } from './support/samples';
import { startTestServer } from './support/testServer';

// Each fixture holds a profile, a record of each type and a tombstone. Never regenerate them:
// they stand for the databases that people already have.
let dataDir, server;

async function open(fixture: string, now?: () => Date) {
  dataDir = mkdtempSync(join(tmpdir(), 'diary-'));
  copyFileSync(join(__dirname, 'fixtures', fixture), join(dataDir, DATABASE_FILE));
  server = await startTestServer({ dataDir, now });
}

afterEach(async () => {
  await server.close();
  rmSync(dataDir, { recursive: true });
});

test.each([
  [1, format1, NO_CHECKPOINT],
  [2, format2.changes, format2.checkpoint],
])('a database of format %i opens whole and takes new entries', async (format, changes, heldCheckpoint) => {
  await open(`format-${format}.sqlite`);
  const { call } = await clientFor(server, 'keeper@example.com');
  const { body, checkpoint } = await call('GET', '/changes', undefined, {
    [CHECKPOINT_HEADER]: heldCheckpoint,
  });
  expect(body).toMatchObject(changes);
  expect(checkpoint).toMatch(/^\d+\.\w+$/);
  const added = await call('POST', '/doses', samples().doses, { [CHECKPOINT_HEADER]: checkpoint });
  expect(added.status).toBe(201);
  expect((await call('GET', `/changes?cursor=${changes.cursor}`)).body.items).toEqual([
    { collection: 'doses', ...added.body },
  ]);
});

test('format 2 keeps a sign-out by another device, a deleted account and a waiting change of address', async () => {
  await open('format-2.sqlite', () => new Date(format2.writtenAt));
  for (const { token, status, body } of format2.devices) {
    const answer = await server.app.inject({
      url: '/profile',
      headers: { authorization: `Bearer ${token}` },
    });
    expect([answer.statusCode, answer.json()]).toMatchObject([status, body]);
  }
});
