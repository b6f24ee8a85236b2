#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import envPaths from 'env-paths';
import { version } from '../../package.json';
import { newEpoch, setEpoch } from './db/epoch';
import { DATABASE_FILE, openDatabase } from './db/open';
import { startServer } from './server';
import { readSettings, StartError, type Settings } from './settings';
import { usage } from './usage';

const DEFAULT_DATA_DIR = envPaths('symptom-diary', { suffix: '' }).data;
const WEB_DIR = fileURLToPath(new URL('../app', import.meta.url));
const sqliteDriverPath = createRequire(import.meta.url).resolve('better-sqlite3');

async function serve(settings: Settings): Promise<void> {
  const webDir = existsSync(join(WEB_DIR, 'index.html')) ? WEB_DIR : undefined;
  const server = await startServer({ settings, sqliteDriverPath, webDir, log: console.log });
  // npm passes on a signal that the terminal has already sent, so a repeat must not end the draining.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.close());

  console.log(`Data is kept in ${settings.databaseUrl ? 'PostgreSQL' : settings.dataDir}`);
  if (!settings.smtp) console.log('SMTP_URL is not set, so sign-in codes will be shown here.');
  console.log(webDir ? `Open ${server.url}/app/` : `The API is at ${server.url} (no browser build found)`);
}

async function noteRestore(settings: Settings): Promise<void> {
  if (!settings.databaseUrl && !existsSync(join(settings.dataDir ?? '', DATABASE_FILE))) {
    throw new StartError(`There is no database in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL.`);
  }
  const database = await openDatabase(settings, sqliteDriverPath);
  await database.write((db) => setEpoch(db, { epoch: newEpoch() })).finally(() => database.close());
  console.log('Done. Each device will fetch its diary afresh and send what the backup lacks.');
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
      'dev-origin': { type: 'string', multiple: true },
    },
  });
  if (values.help) return console.log(usage(DEFAULT_DATA_DIR));
  if (values.version) return console.log(version);
  const command = positionals.join(' ');
  if (command && command !== 'restored') throw new StartError(`Unknown command "${command}". Try --help.`);

  const settings = readSettings(process.env, values['dev-origin']);
  settings.dataDir ??= DEFAULT_DATA_DIR;
  await (command ? noteRestore(settings) : serve(settings));
}

function explain(error: NodeJS.ErrnoException): string {
  if (error.code === 'EADDRINUSE') return `The port is in use. Set PORT to another. (${error.message})`;
  if (error.syscall === 'listen') return `Cannot listen there. Check HOST and PORT. (${error.message})`;
  if (error.code?.startsWith('ERR_PARSE_ARGS')) return `${error.message.split('. ')[0]}. Try --help.`;
  return error.message;
}

main().catch((error: Error) => {
  console.error(explain(error));
  process.exitCode = 1;
});
