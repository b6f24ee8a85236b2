import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Stands in for another party's web service, on a free loopback port. */
export async function startLocalService(answer: RequestListener) {
  const service = createServer(answer).listen(0, '127.0.0.1');
  await once(service, 'listening');
  return {
    url: `http://127.0.0.1:${(service.address() as AddressInfo).port}`,
    async close() {
      const closed = once(service.close(), 'close');
      service.closeAllConnections();
      await closed;
    },
  };
}
