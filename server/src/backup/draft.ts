// A restore is put together in a temporary SQLite database. Its file has no name, so no kill can leave it behind.
import Sqlite from 'better-sqlite3';
import { migrate } from '../db/migrations';
import type { Db } from '../db/query';
import { queryBuilderOn, type Page, type Snapshot } from './snapshot';

export class Draft {
  private readonly connection = new Sqlite('');
  readonly db: Db = queryBuilderOn(this.connection);

  /** Rows go into the tables as they were then, and through the migrations since. */
  async load({ migration, pages }: Snapshot): Promise<void> {
    await migrate(this.db, migration);
    await this.change(async () => {
      for await (const page of pages) this.insert(page);
    });
    await migrate(this.db);
  }

  /** One transaction, for speed alone: a draft that fails is thrown away. */
  async change<T>(work: () => Promise<T>): Promise<T> {
    this.connection.exec('begin');
    const result = await work();
    this.connection.exec('commit');
    return result;
  }

  insert({ table, rows }: Page, onConflict: 'abort' | 'replace' = 'abort'): void {
    if (!rows[0]) return;
    const columns = Object.keys(rows[0]);
    const names = columns.map((column) => `"${column.replaceAll('"', '""')}"`);
    const statement = this.connection.prepare(
      `insert or ${onConflict} into ${table} (${names.join()}) values (${names.map(() => '?').join()})`,
    );
    for (const row of rows) statement.run(columns.map((column) => row[column]));
  }

  /** Writes the live rows alone, so nothing that was deleted from the draft reaches the file. */
  saveAs(file: string): void {
    this.connection.prepare('vacuum into ?').run(file);
  }

  close(): void {
    this.connection.close();
  }
}
