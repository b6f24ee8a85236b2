import { readdirSync } from 'node:fs';
import path from 'node:path';

const APP = path.resolve(__dirname, '../../mobile/app');

/** Each route file's address, such as `/treatments/[id]`. */
const ROUTES = readdirSync(APP, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !/(_layout|\+native-intent|\+html)\.tsx$/.test(file))
  .map((file) => `/${file.replaceAll(path.sep, '/').replace(/\(\w+\)\/|(index)?\.tsx$/g, '')}`);

function routeOf(url: string) {
  const address = new URL(url).pathname.replace(/^\/app\/?/, '/');
  return (
    ROUTES.find((route) => route === address) ??
    ROUTES.find((route) => route === address.replace(/[^/]+$/, '[id]')) ??
    '/+not-found'
  );
}

export function routesMissedBy(urls: string[]) {
  const visited = new Set(urls.map(routeOf));
  return ROUTES.filter((route) => !visited.has(route));
}
