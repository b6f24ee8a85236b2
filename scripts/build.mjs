// npm run build [-- app | server | phones]
import { buildApp, buildPhones, buildServer } from './lib/build.mjs';
import { ensureInstalled } from './lib/install.mjs';

const PARTS = { app: buildApp, server: buildServer, phones: buildPhones };

const asked = process.argv.length > 2 ? process.argv.slice(2) : ['app', 'server'];
const unknown = asked.find((name) => !Object.hasOwn(PARTS, name));
if (unknown) {
  console.error(`There is no part "${unknown}". Choose from: ${Object.keys(PARTS).join(', ')}.`);
  process.exit(2);
}

await ensureInstalled();
for (const name of asked) await PARTS[name]();
