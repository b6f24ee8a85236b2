import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startTestServer, type TestServerOptions } from '../../server/test/support/testServer';
import { startFaultProxy } from './faultProxy';

const webDir = path.resolve(__dirname, '../../dist/app');

/** The real server on a data folder of its own, behind a fault proxy whose address outlasts a restart. */
export async function startDiaryServer(options: TestServerOptions = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'symptom-diary-'));
  const launch = (changes = {}) => startTestServer({ dataDir, webDir, ...options, ...changes });
  let running = await launch();
  let isUp = true;
  const proxy = await startFaultProxy(() => (isUp ? running.url : undefined), options.now);

  async function stop() {
    if (!isUp) return;
    isUp = false;
    await running.close();
  }

  async function start(changes?: TestServerOptions) {
    await stop();
    running = await launch(changes);
    isUp = true;
  }

  return {
    url: proxy.url,
    faults: proxy.faults,
    requests: proxy.requests,
    openRequests: proxy.openRequests,
    dataDir,
    /** The server now running, with no switches in front of it. */
    direct: () => running,
    stop,
    start,
    restart: start,
    async close() {
      await proxy.close();
      await stop();
      await rm(dataDir, { recursive: true });
    },
  };
}

export type DiaryServer = Awaited<ReturnType<typeof startDiaryServer>>;
