// A backup is lines of JSON in gzip: a header, then pages of rows. Gzip's checksum finds damage.
import { createReadStream, createWriteStream, statSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import * as z from 'zod/mini';
import { isKnownMigration } from '../db/migrations';
import { StartError } from '../settings';
import { tooNew, withSqliteSnapshot, type Page, type Snapshot, type SnapshotUser } from './snapshot';
import { BACKED_UP_TABLES } from './tables';

const FORMAT = 1;
const OPENING = '{"symptomDiaryBackup":';

const headerSchema = z.object({
  symptomDiaryBackup: z.literal(FORMAT),
  migration: z.string(),
  rowCount: z.int(),
});
const pageSchema = z.object({ table: z.enum(BACKED_UP_TABLES), rows: z.array(z.any()) });

const foreign = (file: string): StartError => new StartError(`${file} is not a symptom-diary backup.`);
const damaged = (file: string): StartError => new StartError(`${file} is damaged or cut short.`);

export async function writeBackupFile(file: string, { migration, rowCount, pages }: Snapshot): Promise<void> {
  async function* lines(): AsyncGenerator<string> {
    yield `${JSON.stringify({ symptomDiaryBackup: FORMAT, migration, rowCount, takenAt: new Date() })}\n`;
    for await (const page of pages) yield `${JSON.stringify(page)}\n`;
  }
  await pipeline(lines, createGzip({ level: 1 }), createWriteStream(file, { flags: 'wx', mode: 0o600 }));
}

/** Not readline, which reads a thousand lines ahead, and a line here is a whole page. */
async function* readLines(file: string): AsyncGenerator<unknown> {
  const text = createGunzip({ chunkSize: 65_536 }).setEncoding('utf8');
  // A failure also ends the loop below, which reports it.
  pipeline(createReadStream(file), text).catch(() => undefined);
  let rest: string | undefined;
  try {
    for await (const chunk of text as AsyncIterable<string>) {
      if (rest === undefined && !OPENING.startsWith(chunk.slice(0, OPENING.length))) throw foreign(file);
      const lines = chunk.split('\n');
      lines[0] = `${rest ?? ''}${lines[0]}`;
      rest = lines.pop();
      for (const line of lines) yield JSON.parse(line);
    }
  } catch (error) {
    throw error instanceof StartError ? error : damaged(file);
  }
  if (rest !== '') throw damaged(file);
}

async function* readPages(
  file: string,
  lines: AsyncIterable<unknown>,
  rowCount: number,
): AsyncGenerator<Page> {
  let rowsRead = 0;
  for await (const line of lines) {
    const page = pageSchema.safeParse(line).data;
    if (!page) throw damaged(file);
    rowsRead += page.rows.length;
    yield page;
  }
  if (rowsRead !== rowCount) throw damaged(file);
}

/** Opens a backup, or a copy of a SQLite database. It is known to be whole only once every page has been read. */
export async function withBackupFile<T>(file: string, work: SnapshotUser<T>): Promise<T> {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new StartError(`There is no file at ${file}.`);
  const start = (await buffer(createReadStream(file, { end: 15 }))).toString('latin1');
  if (!start) throw new StartError(`${file} is empty.`);
  if (start.startsWith('SQLite format 3')) return withSqliteSnapshot(file, work);
  if (start.startsWith('PGDMP')) {
    throw new StartError(
      `${file} was made by pg_dump. Load it into a spare database with pg_restore, run "symptom-diary backup" on that database, and restore the result.`,
    );
  }
  if (!start.startsWith('\x1f\x8b')) throw foreign(file);

  const lines = readLines(file);
  try {
    const header = headerSchema.safeParse((await lines.next()).value).data;
    if (!header || !isKnownMigration(header.migration)) throw tooNew(file);
    return await work({ ...header, pages: readPages(file, lines, header.rowCount) });
  } finally {
    await lines.return(undefined);
  }
}
