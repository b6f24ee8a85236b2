// The server restarts, and the app reloads, whenever their source changes.
import { once } from 'node:events';
import { ensureInstalled } from './lib/install.mjs';
import { announce, EXPO_ENV, fromRoot, launch, tool } from './lib/run.mjs';

await ensureInstalled();

const apiPort = process.env.PORT ?? '8787';
const appPort = process.env.APP_PORT ?? '8081';
const appOrigin = `http://localhost:${appPort}`;

announce(`Open ${appOrigin} once it is ready. Sign-in codes appear here.`);
const children = [
  launch(
    [...tool('tsx'), 'watch', '--clear-screen=false', 'server/src/cli.ts', `--dev-origin=${appOrigin}`],
    {
      env: { DATA_DIR: process.env.DATA_DIR ?? fromRoot('.cache/dev-data') },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  ),
  launch([...tool('expo'), 'start', '--port', appPort], {
    cwd: fromRoot('mobile'),
    env: {
      ...EXPO_ENV,
      EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? `http://127.0.0.1:${apiPort}`,
    },
  }),
];

const stopBoth = () => children.forEach((child) => child.kill());
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
const [code] = await Promise.race(children.map((child) => once(child, 'exit')));
stopBoth();
process.exitCode = code ?? 0;
