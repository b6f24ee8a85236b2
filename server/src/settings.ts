import { readFileSync } from 'node:fs';
import { BlockList, isIP } from 'node:net';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import * as z from 'zod/mini';
import { checkWith } from '@symptom-diary/core/records';
import { LONGEST_WAIT_MS } from '@symptom-diary/core/api';

export interface Limits {
  requestsPerMinute: number;
  /** Short codes in an hour. Further ones are long. */
  codesPerAddress: number;
  codesPerIp: number;
  rowsPerAccount: number;
  /** Requests held at once by `GET /changes/wait`, on each server. */
  waitsPerAccount: number;
  longestWaitMs: number;
}

export interface Settings {
  host: string;
  port: number;
  /** Without one, nothing is kept on disk. */
  dataDir?: string;
  databaseUrl?: string;
  secret?: string;
  smtp?: { url: string; from: string };
  tls?: { cert: Buffer; key: Buffer };
  /** The addresses of the proxies in front. */
  trustProxy?: string[];
  googleClientIds: string[];
  googleKeysUrl: string;
  chemblUrl: string;
  /** Pages that may call the API from another port of this machine. */
  devOrigins: string[];
  limits: Limits;
}

/** The server cannot start, for a reason that the operator can put right. */
export class StartError extends Error {}

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

export function isLoopback(host: string): boolean {
  const bare = host.replace(/^\[|\]$/g, '').toLowerCase();
  return bare === 'localhost' || (isIP(bare) > 0 && LOOPBACK.check(bare, isIP(bare) === 6 ? 'ipv6' : 'ipv4'));
}

function matching(
  name: string,
  expected: string,
  isValid: (text: string) => boolean,
): z.ZodMiniString<string> {
  return z.string().check(z.refine(isValid, `${name} must be ${expected}.`));
}

function whole(name: string, least: number, most: number): z.ZodMiniType<number> {
  const isValid = (text: string): boolean => /^\d+$/.test(text) && +text >= least && +text <= most;
  return z.pipe(matching(name, `a whole number from ${least} to ${most}`, isValid), z.transform(Number));
}

function address(name: string, ...schemes: string[]): z.ZodMiniString<string> {
  const starts = schemes.map((scheme) => `${scheme}://`);
  const isValid = (text: string): boolean =>
    starts.some((start) => text.startsWith(start)) && URL.canParse(text);
  return matching(name, `an address that starts with ${starts.join(' or ')}`, isValid);
}

/** A bare `/`, `?` or `#` in a password ends the host early, and a bare `%` cannot be decoded. */
function hasEncodedLogin(url: string): boolean {
  if (/\/\/.*[/?#].*@/.test(url)) return false;
  try {
    decodeURIComponent(url);
    return true;
  } catch {
    return false;
  }
}

function splitList(text = ''): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);

function parseProxies(text: string): string[] | undefined {
  if (text === 'true' || text === '1') return ['loopback', 'uniquelocal'];
  const proxies = splitList(text);
  return proxies.every((proxy) => proxyAddress.safeParse(proxy).success) ? proxies : undefined;
}

const environmentSchema = z.partial(
  z.object({
    HOST: matching('HOST', 'a host name or IP address', (text) => isIP(text) > 0 || /^[\w.-]+$/.test(text)),
    PORT: whole('PORT', 0, 65_535),
    DATA_DIR: z.string(),
    DATABASE_URL: address('DATABASE_URL', 'postgres', 'postgresql'),
    SECRET: matching('SECRET', 'at least 32 characters', (text) => text.length >= 32),
    SMTP_URL: z.pipe(
      matching('SMTP_URL', 'percent-encoded in its user name and password, as in %23 for #', hasEncodedLogin),
      address('SMTP_URL', 'smtp', 'smtps'),
    ),
    MAIL_FROM: matching('MAIL_FROM', 'an email address', (text) => /^.*\S@\S+$/.test(text)),
    TLS_CERT: z.string(),
    TLS_KEY: z.string(),
    TRUST_PROXY: matching(
      'TRUST_PROXY',
      'a list of the addresses of the proxies in front, or true for any on a private network',
      (text) => parseProxies(text) !== undefined,
    ),
    GOOGLE_CLIENT_IDS: matching('GOOGLE_CLIENT_IDS', 'a list of client ids, separated by commas', (text) =>
      splitList(text).every((id) => /^[\w.-]+$/.test(id)),
    ),
    CHEMBL_URL: address('CHEMBL_URL', 'https', 'http'),
    REQUESTS_PER_MINUTE: whole('REQUESTS_PER_MINUTE', 1, 1_000_000_000),
  }),
);

type Environment = z.output<typeof environmentSchema>;

function findConflicts(env: Environment, devOrigins: string[]): string[] {
  const isExposed = env.HOST !== undefined && !isLoopback(env.HOST);
  const isPublic = isExposed || env.TRUST_PROXY !== undefined;
  const isLocalPage = (origin: string): boolean =>
    URL.canParse(origin) && isLoopback(new URL(origin).hostname);
  const rules: [isBroken: unknown, message: string][] = [
    [!env.TLS_CERT !== !env.TLS_KEY, 'Set both TLS_CERT and TLS_KEY, or neither.'],
    [env.SMTP_URL && !env.MAIL_FROM, 'Set MAIL_FROM to the address that sign-in codes come from.'],
    [
      isExposed && !env.TLS_CERT && !env.TRUST_PROXY,
      'HOST is open to other machines, so traffic must be encrypted. Set TLS_CERT and TLS_KEY, or TRUST_PROXY if a proxy in front handles HTTPS.',
    ],
    [
      isPublic && !env.SMTP_URL,
      'Other machines can reach this server, so sign-in codes must go by email. Set SMTP_URL and MAIL_FROM.',
    ],
    [
      !devOrigins.every(isLocalPage),
      '--dev-origin must be a loopback address, such as http://localhost:8081.',
    ],
  ];
  return rules.filter(([isBroken]) => isBroken).map(([, message]) => message);
}

function readTls(certFile: string, keyFile: string): Settings['tls'] {
  try {
    const tls = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(tls);
    return tls;
  } catch (error) {
    const cause = (error as Error).message;
    throw new StartError(`TLS_CERT and TLS_KEY must be the paths of a PEM certificate and its key: ${cause}`);
  }
}

/** Throws a `StartError` that names each wrong setting. A blank setting counts as unset. */
export function readSettings(variables: NodeJS.ProcessEnv, devOrigins: string[] = []): Settings {
  const given = Object.entries(variables).flatMap(([name, text]) =>
    text?.trim() ? [[name, text.trim()]] : [],
  );
  const checked = checkWith(environmentSchema, Object.fromEntries(given));
  if (!checked.ok) throw new StartError(Object.values(checked.fields).join('\n'));
  const env = checked.value;
  const conflicts = findConflicts(env, devOrigins);
  if (conflicts.length > 0) throw new StartError(conflicts.join('\n'));

  return {
    host: env.HOST ?? '127.0.0.1',
    port: env.PORT ?? 8787,
    dataDir: env.DATA_DIR && resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    secret: env.SECRET,
    smtp: env.SMTP_URL && env.MAIL_FROM ? { url: env.SMTP_URL, from: env.MAIL_FROM } : undefined,
    tls: env.TLS_CERT && env.TLS_KEY ? readTls(env.TLS_CERT, env.TLS_KEY) : undefined,
    trustProxy: env.TRUST_PROXY ? parseProxies(env.TRUST_PROXY) : undefined,
    googleClientIds: splitList(env.GOOGLE_CLIENT_IDS),
    googleKeysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    chemblUrl: env.CHEMBL_URL ?? 'https://www.ebi.ac.uk/chembl/api/data',
    devOrigins: devOrigins.map((origin) => new URL(origin).origin),
    limits: {
      requestsPerMinute: env.REQUESTS_PER_MINUTE ?? 12_000,
      codesPerAddress: 5,
      codesPerIp: 500,
      rowsPerAccount: 500_000,
      waitsPerAccount: 32,
      longestWaitMs: LONGEST_WAIT_MS,
    },
  };
}
