// npm runs this for `npm install`, `npm pack` and an install from git; the last two ship dist/.
import { INSTALLING } from './lib/install.mjs';
import { fromRoot, run } from './lib/run.mjs';

if (!process.env[INSTALLING]) {
  // Progress goes to stderr, because callers read the file name that `npm pack` prints.
  await run([process.execPath, fromRoot('scripts/build.mjs')], { stdio: ['ignore', 2, 2] });
}
