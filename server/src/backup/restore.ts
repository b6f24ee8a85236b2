import { join } from 'node:path';
import {
  countRecordedAccounts,
  DELETION_RECORD,
  enforceDeletions,
  saveDeletionRecord,
} from '../account/deletionRecord';
import { newEpoch, setEpoch } from '../db/epoch';
import { openDatabase } from '../db/open';
import type { Db } from '../db/query';
import { cancelEmailChanges } from './access';
import { withCurrentSnapshot, type Installation } from './backup';
import { carryOver } from './carryOver';
import { Draft } from './draft';
import { withBackupFile } from './file';
import { withProgress } from './progress';
import { replacePostgres } from './replacePostgres';
import { replaceSqlite } from './replaceSqlite';
import { accountIds, COPIED_TABLES } from './tables';
import { warnOfUnusedSqlite } from './unusedSqlite';

const DONE = 'Done. Each device will fetch its diary afresh and send what the backup lacks.';

/** What follows when there is no earlier database to learn from. To be asked before the record is saved. */
function describeLosses(dataDir: string): string {
  const record = join(dataDir, DELETION_RECORD);
  const recorded = countRecordedAccounts(dataDir);
  return [
    'There was no earlier database to read in full. Any sign-out or change of address since the backup may be undone, and a plan or entry deleted since is back until a device that knows of it syncs.',
    recorded > 0
      ? `The accounts recorded in ${record} (${recorded}) stay deleted.`
      : `No deletion is recorded in ${record}. If that file was lost too, any account deleted since the backup is back. Then tell your users, since its owner must delete it again.`,
  ].join('\n');
}

/** Not so if a server was started on an empty database after the real one was lost. */
async function knowsEveryAccount(replaced: Db, draft: Draft): Promise<boolean> {
  const known = await accountIds(replaced);
  return [...(await accountIds(draft.db))].every((id) => known.has(id));
}

export async function restore(installation: Installation, file: string): Promise<void> {
  const { databaseUrl, dataDir, log } = installation;
  const draft = new Draft();
  let outcome = describeLosses(dataDir);

  const finishDraft = (replaced: Db | undefined): Promise<void> =>
    draft.change(async () => {
      log('Carrying over deletions and sign-outs');
      await cancelEmailChanges(draft.db);
      if (!replaced) await enforceDeletions(draft.db, dataDir);
      else if ((await carryOver(replaced, draft, dataDir)) && (await knowsEveryAccount(replaced, draft))) {
        outcome = 'The deletions, sign-outs and changes of address in the replaced database still stand.';
      }
      await saveDeletionRecord(draft.db, dataDir);
    });

  try {
    await withBackupFile(file, (snapshot) => draft.load(withProgress(snapshot, 'Checking', log)));
    await (databaseUrl ? replacePostgres : replaceSqlite)(installation, draft, finishDraft);
  } finally {
    draft.close();
  }
  log(outcome);
  warnOfUnusedSqlite(installation);
  log(DONE);
}

/** For a database that was put back by hand. */
export async function noteRestore(installation: Installation): Promise<void> {
  const { dataDir, log } = installation;
  // Opening it for writing would turn an empty file into a new database.
  await withCurrentSnapshot(installation, () => Promise.resolve());
  const losses = describeLosses(dataDir);
  const database = await openDatabase(installation, installation.sqliteDriverPath);
  try {
    const removed = await database.write(async (db) => {
      await setEpoch(db, { epoch: newEpoch() });
      for (const { name, kind } of COPIED_TABLES) if (kind === 'pending') await db.deleteFrom(name).execute();
      await cancelEmailChanges(db);
      return enforceDeletions(db, dataDir);
    });
    if (removed > 0) await database.scrub();
  } finally {
    await database.close();
  }
  log(losses);
  log(DONE);
}
