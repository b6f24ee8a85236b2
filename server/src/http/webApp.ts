// The browser build, under /app/ so that screens and API paths never collide.
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import helmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';
import { ApiError } from './errors';

const GOOGLE = 'https://accounts.google.com/gsi/';
const HASHED_NAME = /[.-][0-9a-f]{16,}(@\dx)?\.[a-z0-9]+(\.br|\.gz)?$/;
const SHORT_LINKS = {
  '/': '/app/',
  '/app': '/app/',
  '/privacy': '/app/privacy',
  '/delete-account': '/app/delete-account',
};

function contentPolicy(hasGoogle: boolean): Record<string, string[]> {
  const google = (path: string): string[] => (hasGoogle ? [GOOGLE + path] : []);
  return {
    'default-src': ["'none'"],
    'script-src': ["'self'", ...google('client')],
    // react-native-web adds its styles as it runs.
    'style-src': ["'self'", "'unsafe-inline'", ...google('style')],
    'connect-src': ["'self'", ...google('')],
    'frame-src': hasGoogle ? google('') : ["'none'"],
    'img-src': ["'self'", 'data:', 'blob:'],
    'font-src': ["'self'"],
    'worker-src': ["'self'"],
    'manifest-src': ["'self'"],
    'base-uri': ["'none'"],
    'form-action': ["'none'"],
    'frame-ancestors': ["'none'"],
  };
}

function securityHeaders(hasGoogle: boolean): FastifyHelmetOptions {
  return {
    contentSecurityPolicy: { useDefaults: false, directives: contentPolicy(hasGoogle) },
    strictTransportSecurity: false,
    // Google's button answers from a pop-up, and checks which site it is on.
    crossOriginOpenerPolicy: { policy: hasGoogle ? 'same-origin-allow-popups' : 'same-origin' },
    referrerPolicy: { policy: hasGoogle ? 'strict-origin' : 'no-referrer' },
  };
}

/** The service worker keeps the page with its headers, so a change in them must count as a new version of it. */
function withPageRevision(worker: string, headers: FastifyHelmetOptions): string {
  const digest = createHash('sha256').update(JSON.stringify(headers)).digest('hex').slice(0, 8);
  return worker.replace('url:"index.html",revision:"', (entry) => entry + digest);
}

export async function serveWebApp(app: FastifyInstance, root: string, settings: Settings): Promise<void> {
  const headers = securityHeaders(settings.googleClientIds.length > 0);
  for (const [path, target] of Object.entries(SHORT_LINKS)) {
    app.get(path, (_, reply) => reply.redirect(target));
  }

  async function pages(scope: FastifyInstance): Promise<void> {
    await scope.register(helmet, headers);
    scope.get('/sw.js', async (_, reply) => {
      const worker = withPageRevision(await readFile(join(root, 'sw.js'), 'utf8'), headers);
      return reply.type('text/javascript; charset=utf-8').header('cache-control', 'no-cache').send(worker);
    });
    await scope.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        const isHashed = HASHED_NAME.test(path);
        reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
    // A screen's address has no file of its own. A missing script or picture must not come back as the page.
    scope.setNotFoundHandler((request, reply) => {
      const isScreen =
        ['GET', 'HEAD'].includes(request.method) && !/^[^?]*(\.\w+|\/app\/)(\?|$)/.test(request.url);
      if (!isScreen) throw new ApiError('not_found', 'There is no such file.');
      request.raw.url = '/app/';
      return reply.sendFile('index.html');
    });
  }
  await app.register(pages, { prefix: '/app' });
}
