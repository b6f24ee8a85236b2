// The real server, for tests of every kind: Jest, Playwright and the benchmark.
import type { FastifyInstance } from 'fastify';
import type { SignInAnswer } from '@symptom-diary/core/api';
import { startServer, type RunningServer } from '../../src/server';
import { readSettings, type Limits } from '../../src/settings';
import { freshDatabaseUrl } from './postgres';

export interface TestServerOptions {
  /** Keep the database in this folder, to restart on it or to read its bytes. Default: in memory. */
  dataDir?: string;
  port?: number;
  /** The browser build to serve under /app/. */
  webDir?: string;
  now?: () => Date;
  chemblUrl?: string;
  /** Sign-in and request limits are lifted unless this is false. */
  relaxedLimits?: boolean;
  limits?: Partial<Limits>;
  /** Any other settings, as the operator would give them. */
  env?: Record<string, string | undefined>;
  devOrigins?: string[];
  googleKeysUrl?: string;
  /** Add hooks here, such as failure and delay switches. They run before the server's own. */
  configure?: (app: FastifyInstance) => void | Promise<void>;
}

export interface TestServer extends RunningServer {
  /** Every line that the server has printed. */
  output: string[];
  /** The latest code printed for the address. Throws if there is none. */
  codeFor(email: string): string;
  signIn(email: string): Promise<SignInAnswer>;
}

const NO_LIMITS = { requestsPerMinute: 1e9, codesPerAddress: 1e9, codesPerIp: 1e9 };

export function findCode(output: string[], email: string, kind = 'Sign-in'): string | undefined {
  const start = `${kind} code for ${email.trim().toLowerCase()}: `;
  return output.findLast((line) => line.startsWith(start))?.slice(start.length);
}

export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const settings = readSettings(
    { PORT: String(options.port ?? 0), DATA_DIR: options.dataDir, ...options.env },
    options.devOrigins,
  );
  // A test that names a folder means to restart on it or read its files, so it stays on SQLite.
  if (!options.dataDir) settings.databaseUrl ??= await freshDatabaseUrl();
  Object.assign(settings.limits, options.relaxedLimits === false ? {} : NO_LIMITS, options.limits);
  // No test may reach the real services; fetch refuses this scheme without opening a connection.
  settings.chemblUrl = options.chemblUrl ?? 'unset://chembl';
  settings.googleKeysUrl = options.googleKeysUrl ?? 'unset://google';

  const output: string[] = [];
  const server = await startServer({
    settings,
    sqliteDriverPath: require.resolve('better-sqlite3'),
    log: (line) => output.push(line),
    webDir: options.webDir,
    now: options.now,
    configure: options.configure,
  });

  function codeFor(email: string): string {
    const code = findCode(output, email);
    if (!code) throw new Error(`No code has been sent to ${email}.`);
    return code;
  }

  async function signIn(email: string): Promise<SignInAnswer> {
    await server.app.inject({ method: 'POST', url: '/auth/email-code', body: { email } });
    const body = { email, code: codeFor(email) };
    const answer = await server.app.inject({ method: 'POST', url: '/auth/email-code/verify', body });
    if (answer.statusCode !== 200) throw new Error(`Sign-in failed: ${answer.body}`);
    return answer.json();
  }

  return { ...server, output, codeFor, signIn };
}
