// npm run build [-- app | server]
import { buildApp, buildServer } from './lib/build.mjs';

const only = process.argv[2];
if (only !== 'server') await buildApp();
if (only !== 'app') await buildServer();
