import { buildAll } from './lib/build.mjs';

await buildAll();
// In this process, so that signals and arguments reach the server itself.
await import('../dist/server/cli.js');
