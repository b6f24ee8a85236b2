import { isIPv6, type AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { enforceDeletions } from './account/deletionRecord';
import { Deletions } from './account/deletions';
import { addApi, createApp } from './app';
import { createKeyedHash } from './auth/secret';
import { shareDataDir } from './backup/lock';
import type { Context } from './context';
import { openDatabase } from './db/open';
import { serveWebApp } from './http/webApp';
import type { Log } from './log';
import { createMailer } from './mail';
import type { Settings } from './settings';
import { Waiters } from './sync/waiters';
import { startMaintenance } from './maintenance';

/** How long requests under way get to finish before their connections are cut. */
const DRAIN_MS = 10_000;

export interface ServerOptions {
  settings: Settings;
  /** Where better-sqlite3 is installed, for the thread that scrubs. */
  sqliteDriverPath: string;
  log: Log;
  /** The browser build. Without it only the API is served. */
  webDir?: string;
  now?: () => Date;
  /** Called before any route is added. */
  configure?: (app: FastifyInstance) => void | Promise<void>;
}

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  context: Context;
  /** Does now what the timer would, and waits for scrubs and emails under way. */
  catchUp(): Promise<void>;
  /** Stops listening, lets requests under way finish, and closes the database. */
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, log, webDir, now = () => new Date() } = options;
  const keyedHash = createKeyedHash(settings);
  const mailer = createMailer(settings.smtp, log);
  const unlock = shareDataDir(settings);
  const database = await openDatabase(settings, options.sqliteDriverPath).catch((error: unknown) => {
    unlock();
    throw error;
  });
  const waiters = new Waiters(database, settings.limits, log);
  const context: Context = { settings, database, waiters, mailer, keyedHash, now, log };
  const deletions = new Deletions(context);
  const app = createApp(context);

  try {
    // The database may have been put back by hand.
    await database.write((db) => enforceDeletions(db, settings.dataDir));
    await options.configure?.(app);
    await addApi(app, context, deletions);
    if (webDir) await serveWebApp(app, webDir, settings);
    await app.listen({ host: settings.host, port: settings.port });
  } catch (error) {
    await database.close().finally(unlock);
    throw error;
  }
  const maintenance = startMaintenance(context, deletions, options.sqliteDriverPath);

  async function close(): Promise<void> {
    deletions.interrupt();
    waiters.close();
    // A connection that was busy when closing began would otherwise be kept alive after its answer.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
    await app.close();
    clearInterval(sweep);
    clearTimeout(deadline);
    await maintenance.stop();
    await deletions.idle();
    await deletions.saveRecord();
    await database.close().finally(unlock);
  }

  const { port } = app.server.address() as AddressInfo;
  const host = isIPv6(settings.host) ? `[${settings.host}]` : settings.host;
  let closing: Promise<void> | undefined;
  return {
    url: `${settings.tls ? 'https' : 'http'}://${host}:${port}`,
    app,
    context,
    catchUp: () => maintenance.run().then(() => deletions.idle()),
    close: () => (closing ??= close()),
  };
}
