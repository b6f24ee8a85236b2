import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestServer } from '../../../../server/test/support/testServer';

/** The real server, on a data folder that its operator can copy, put back without `restored`, or mistype. */
export async function startMovableServer(options) {
  const root = mkdtempSync(join(tmpdir(), 'symptom-diary-'));
  const copyOf = (folder) => {
    const copy = mkdtempSync(join(root, 'data-'));
    if (folder) cpSync(folder, copy, { recursive: true });
    return copy;
  };
  let dataDir = copyOf();
  let running = await startTestServer({ ...options, dataDir });

  return {
    get url() {
      return running.url;
    },
    signIn: (email) => running.signIn(email),
    /** The server shares this thread, so its files hold still. */
    backUp: () => copyOf(dataDir),
    /** With no backup, on an empty folder. */
    async restartOn(backup) {
      await running.close();
      dataDir = copyOf(backup);
      running = await startTestServer({ ...options, dataDir });
    },
    async close() {
      await running.close();
      rmSync(root, { recursive: true });
    },
  };
}
