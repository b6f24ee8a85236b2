import { once } from 'node:events';
import { request } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { PHONE_API_URL } from '../../lib/phoneBundles.cjs';
import type { Device } from './device';

/** After an abort, `fetch` would open a spare connection, for which a closing server waits. */
async function ask(url: string, { method, headers, body, signal }) {
  const sent = request(url, { method, headers: Object.fromEntries(headers), signal, agent: false });
  if (body) sent.setHeader('content-length', Buffer.byteLength(body));
  // The wait below, or the answer's stream, reports any error.
  sent.on('error', () => {}).end(body);
  const [answer] = await once(sent, 'response');
  return { status: answer.statusCode, headers: answer.headers, text: await readText(answer) };
}

/** React Native's Networking module. It carries requests for the compiled-in address to the test's server. */
export function networking(device: Device) {
  const { clock, emit, errors } = device;
  const open = new Map<number, AbortController>();
  let lastId = 0;

  async function carry(id: number, method: string, url: string, headers, body?: string) {
    const { signal } = open.set(id, new AbortController()).get(id);
    try {
      if (!device.isOnline) throw new Error('Offline');
      const path = url.slice(PHONE_API_URL.length);
      const answer = await ask(device.serverUrl + path, { method, headers, body, signal });
      const { status, text } = answer;
      if (status >= 400) device.refusals.push(`${method} ${path} gave ${status}: ${text}`);
      clock.after(1, () => {
        emit('didReceiveNetworkResponse', [id, status, answer.headers, url]);
        emit('didReceiveNetworkData', [id, text]);
        emit('didCompleteNetworkResponse', [id, null]);
      });
    } catch (error) {
      if (!signal.aborted) clock.after(1, () => emit('didCompleteNetworkResponse', [id, `${error}`, false]));
    }
    open.delete(id);
  }

  function send(method: string, url: string, id: number, headers, data) {
    if (!url.startsWith(`${PHONE_API_URL}/`)) return void errors.push(`The app called ${url}`);
    const carried = carry(id, method, url, headers, data.string);
    // The server holds a long poll open, so the clock cannot wait for one.
    if (!url.includes('/changes/wait')) clock.waitFor(carried);
  }

  function sendFromIos({ method, url, headers, data }, giveId) {
    giveId(++lastId);
    send(method, url, lastId, Object.entries(headers), data);
  }

  return {
    sendRequest: device.platform === 'ios' ? sendFromIos : send,
    abortRequest: (id: number) => open.get(id)?.abort(),
  };
}
