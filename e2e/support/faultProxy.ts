// A relay between the browser and the real server, with faults for what a network and a server can do wrong.
import { once } from 'node:events';
import { createServer, request as send, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { CHECKPOINT_HEADER, SERVER_TIME_HEADER, type Batch } from '@symptom-diary/core/api';

/** Tested against a line such as `GET /changes?cursor=4`. A string matches its beginning. */
type Match = string | RegExp;

interface Fault {
  match: Match;
  times: number;
  act(relay: (deliver?: boolean) => void, response: ServerResponse): unknown;
}

/** Chromium silently resends a request that got no bytes back, so the answer breaks off after it has begun. */
function breakOff(response: ServerResponse) {
  response.writeHead(200, { 'content-length': 2 }).write('{', () => response.destroy());
}

export async function startFaultProxy(serverUrl: () => string | undefined, now = () => new Date()) {
  const activeFaults = new Set<Fault>();
  /** Every API request that a page has made, as `METHOD /path?query`. */
  const requests: string[] = [];
  const open = new Map<ServerResponse, string>();

  function answerJson(response: ServerResponse, status: number, body: object) {
    response
      .writeHead(status, { 'content-type': 'application/json', [SERVER_TIME_HEADER]: now().getTime() })
      .end(JSON.stringify(body));
  }

  function relay(request: IncomingMessage, response: ServerResponse, deliver = true) {
    if (!serverUrl()) return void response.destroy();
    const { method, headers } = request;
    const onward = send(serverUrl() + request.url, { method, headers, agent: false }, (answer) => {
      if (!deliver) return answer.resume().on('end', () => breakOff(response));
      pipeline(answer, response.writeHead(answer.statusCode, answer.headers), () => {});
    });
    response.on('close', () => onward.destroy());
    request.pipe(onward).on('error', () => response.destroy());
  }

  const listener = createServer((request, response) => {
    if (/^\/($|app\b)/.test(request.url)) return relay(request, response);
    const line = `${request.method} ${request.url}`;
    requests.push(line);
    open.set(response, line);
    response.on('close', () => open.delete(response));
    const fault = [...activeFaults].find(({ match }) =>
      typeof match === 'string' ? line.startsWith(match) : match.test(line),
    );
    if (!fault) return relay(request, response);
    if (--fault.times === 0) activeFaults.delete(fault);
    fault.act((deliver) => relay(request, response, deliver), response);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  function add(match: Match, times: number, act: Fault['act']) {
    const added = { match, times, act };
    activeFaults.add(added);
    return () => void activeFaults.delete(added);
  }

  // Each fault touches API requests only, and returns the function that turns it off.
  const faults = {
    /** Answers in the server's place, which never sees the request. */
    fail: (
      match: Match = '',
      { times = Infinity, status = 503, code = 'unavailable', message = 'The server is unavailable.' } = {},
    ) => add(match, times, (_relay, response) => answerJson(response, status, { code, message })),
    /** Refuses every write of a batch in the server's place. */
    refuseWrites: (error: { code: string; message: string }, { times = Infinity } = {}) =>
      add('POST /changes', times, async (_relay, response) => {
        const { writes } = (await json(response.req)) as Batch;
        response.setHeader(CHECKPOINT_HEADER, response.req.headers[CHECKPOINT_HEADER]);
        answerJson(response, 200, { results: writes.map(() => ({ outcome: 'refused', error })) });
      }),
    delay: (match: Match, ms: number, { times = Infinity } = {}) =>
      add(match, times, (relay) => sleep(ms).then(() => relay())),
    /** The request never arrives, and nothing comes back. */
    silence: (match: Match = '', { times = Infinity } = {}) => add(match, times, () => {}),
    /** The server does the work, and the connection drops before its answer arrives. */
    loseAnswer: (match: Match = '', { times = Infinity } = {}) => add(match, times, (relay) => relay(false)),
    clear: () => activeFaults.clear(),
  };

  return {
    url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    faults,
    requests,
    /** Those that are neither answered nor dropped. */
    openRequests: () => [...open.values()],
    async close() {
      listener.close().closeAllConnections();
      await once(listener, 'close');
    },
  };
}
