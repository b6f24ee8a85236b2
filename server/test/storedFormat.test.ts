import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CHECKPOINT_HEADER, NO_CHECKPOINT } from '@symptom-diary/core/api';
import { DATABASE_FILE } from '../src/db/open';
import changes from './fixtures/format-1.json';
import { clientFor } from './support/client';
import { samples } from './support/samples';
import { startTestServer } from './support/testServer';

// The fixture holds a profile, a record of each type and a tombstone. Never regenerate it:
// it stands for the databases that people already have.
test('a database of format 1 opens whole and takes new entries', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'diary-'));
  copyFileSync(join(__dirname, 'fixtures/format-1.sqlite'), join(dataDir, DATABASE_FILE));
  const server = await startTestServer({ dataDir });
  try {
    const { call } = await clientFor(server, 'keeper@example.com');
    const { body, checkpoint } = await call('GET', '/changes', undefined, {
      [CHECKPOINT_HEADER]: NO_CHECKPOINT,
    });
    expect(body).toMatchObject(changes);
    expect(checkpoint).toMatch(/^\d+\.\w+$/);
    const added = await call('POST', '/doses', samples().doses, { [CHECKPOINT_HEADER]: checkpoint });
    expect(added.status).toBe(201);
    expect((await call('GET', `/changes?cursor=${changes.cursor}`)).body.items).toEqual([
      { collection: 'doses', ...added.body },
    ]);
  } finally {
    await server.close();
    rmSync(dataDir, { recursive: true });
  }
});
