import type { Collection, RecordOf } from '@symptom-diary/core/records';
import { toInstant } from '@symptom-diary/core/time';
import type { DiaryServer } from './server';

/** An account, reached as another device would but past the switches. Onboarding it replaces its profile. */
export async function apiFor(server: DiaryServer, email: string, { onboard = true } = {}) {
  const { token } = await server.direct().signIn(email);

  /** Resolves to the answer's body, and rejects on any refusal. */
  async function call(method: string, route: string, body?: object) {
    const answer = await fetch(server.direct().url + route, {
      method,
      headers: { authorization: `Bearer ${token}`, ...(body && { 'content-type': 'application/json' }) },
      body: body && JSON.stringify(body),
    });
    if (!answer.ok) throw new Error(`${method} ${route} gave ${answer.status}: ${await answer.text()}`);
    return answer.status === 204 ? undefined : answer.json();
  }

  async function list<C extends Collection>(collection: C, cursor?: string): Promise<RecordOf<C>[]> {
    const { items, next } = await call(
      'GET',
      `/${collection}?${new URLSearchParams(cursor ? { cursor } : {})}`,
    );
    return next ? [...items, ...(await list(collection, next))] : items;
  }

  const create = <C extends Collection>(collection: C, fields: object): Promise<RecordOf<C>> =>
    call('POST', `/${collection}`, fields);

  if (onboard) await call('PUT', '/profile', { onboardedAt: toInstant(new Date()) });
  return { token, call, list, create };
}

export type Api = Awaited<ReturnType<typeof apiFor>>;
