import pg from 'pg';
import { SERVER_LOCK, type ChangeListener } from './database';
import { DatabaseFailure } from './query';

export const CHANNEL = 'diary_changes';

const FIRST_RETRY_MS = 100;
const LAST_RETRY_MS = 10_000;

/** Listens on a connection of its own, which it makes again whenever it is lost. Returns how to stop. */
export function listenForChanges(config: pg.ClientConfig, listener: ChangeListener): () => void {
  let client: pg.Client;
  let timer: NodeJS.Timeout | undefined;
  let retryMs = FIRST_RETRY_MS;
  let isStopped = false;

  /** Settles only by rejecting. */
  async function listenUntilLost(): Promise<never> {
    // The connection is silent, so without probes a firewall could drop it unnoticed.
    client = new pg.Client({ ...config, keepAlive: true, keepAliveInitialDelayMillis: 10_000 });
    const lost = new Promise((resolve) => client.on('error', resolve));
    client.on('notification', ({ payload = '' }) => listener.onChange(payload));
    await client.connect();
    await client.query('select pg_advisory_lock_shared($1)', [SERVER_LOCK]);
    await client.query(`listen ${CHANNEL}`);
    retryMs = FIRST_RETRY_MS;
    listener.onConnect();
    throw await lost;
  }

  function start(): void {
    listenUntilLost().catch((cause: unknown) => {
      if (isStopped) return;
      listener.onFailure(new DatabaseFailure(cause));
      void client.end();
      timer = setTimeout(start, retryMs);
      retryMs = Math.min(retryMs * 2, LAST_RETRY_MS);
    });
  }

  start();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    void client.end();
  };
}
