// npm run build [-- app | server]
import { buildApp, buildServer } from './lib/build.mjs';
import { ensureInstalled } from './lib/install.mjs';

const only = process.argv[2];
await ensureInstalled();
if (only !== 'server') await buildApp();
if (only !== 'app') await buildServer();
