// Notes which rows are written while a copy is being made, and then brings the copy up to date.
// The tables come from the catalogue, so a new one needs nothing here.
import type Sqlite from 'better-sqlite3';

interface Table {
  name: string;
  /** The primary key's columns, quoted. A table without one is copied whole. */
  key: string[];
}

const ROWS_BY_EVENT = { insert: ['new'], update: ['old', 'new'], delete: ['old'] };

function listTables(connection: Sqlite.Database): Table[] {
  const names = connection.prepare<[], string>(
    "select name from main.sqlite_schema where type = 'table' and name not glob 'sqlite_*'",
  );
  const key = connection.prepare<[string], string>(
    `select '"' || name || '"' from pragma_table_info(?, 'main') where pk > 0 order by pk`,
  );
  return names
    .pluck()
    .all()
    .map((name) => ({ name, key: key.pluck().all(name) }));
}

export function startNoting(connection: Sqlite.Database): void {
  for (const { name, key } of listTables(connection)) {
    if (key.length === 0) continue;
    connection.exec(`create temp table "touched_${name}" as select ${key} from "${name}" limit 0`);
    for (const [event, rows] of Object.entries(ROWS_BY_EVENT)) {
      const keys = rows.map((row) => `(${key.map((column) => `${row}.${column}`)})`);
      connection.exec(`
        create temp trigger "note_${event}_${name}" after ${event} on main."${name}"
        begin insert into "touched_${name}" values ${keys}; end`);
    }
  }
}

export function stopNoting(connection: Sqlite.Database): void {
  for (const { name } of listTables(connection)) {
    for (const event of Object.keys(ROWS_BY_EVENT)) {
      connection.exec(`drop trigger if exists temp."note_${event}_${name}"`);
    }
    connection.exec(`drop table if exists temp."touched_${name}"`);
  }
}

export function copyTouchedRows(connection: Sqlite.Database, copy: string): void {
  connection.prepare('attach ? as copy').run(copy);
  try {
    connection.pragma('copy.journal_mode = MEMORY');
    connection.pragma('copy.synchronous = FULL');
    // An account's row is removed and put back, under its records.
    connection.pragma('foreign_keys = OFF');
    connection.transaction(() => {
      for (const { name, key } of listTables(connection)) {
        const isTouched = key.length > 0 ? `(${key}) in (select * from "touched_${name}")` : 'true';
        connection.exec(`
          delete from copy."${name}" where ${isTouched};
          insert into copy."${name}" select * from main."${name}" where ${isTouched}`);
      }
    })();
    // Set now, because a reader that opened the file first after the swap would prevent it.
    connection.pragma('copy.journal_mode = WAL');
  } finally {
    connection.pragma('foreign_keys = ON');
    connection.exec('detach copy');
  }
}
