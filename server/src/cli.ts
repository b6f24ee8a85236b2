#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import envPaths from 'env-paths';
import { version } from '../../package.json';
import { backUp, requireServersUser } from './backup/backup';
import { noteRestore, restore } from './backup/restore';
import { warnOfUnusedSqlite } from './backup/unusedSqlite';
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
  const [command, ...files] = positionals;
  const takesFile = command === 'backup' || command === 'restore';
  if (takesFile && (files.length !== 1 || !files[0]))
    throw new StartError(`Name one file: symptom-diary ${command} FILE`);
  if (!takesFile && !['', 'restored'].includes(positionals.join(' '))) {
    throw new StartError(`Unknown command "${positionals.join(' ')}". Try --help.`);
  }

  const given = readSettings(process.env, values['dev-origin']);
  const settings = { ...given, dataDir: given.dataDir ?? DEFAULT_DATA_DIR };
  const installation = { ...settings, sqliteDriverPath, log: console.log };
  if (command) requireServersUser(settings.dataDir);
  if (takesFile) return (command === 'backup' ? backUp : restore)(installation, resolve(...files));
  if (command) return noteRestore(installation);
  warnOfUnusedSqlite(installation);
  await serve(settings);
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
