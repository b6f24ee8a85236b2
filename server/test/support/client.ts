import { CHECKPOINT_HEADER } from '@symptom-diary/core/api';
import type { TestServer } from './testServer';

export async function clientFor(server: TestServer, email: string) {
  const { token, profile } = await server.signIn(email);
  async function call(method, url: string, body?: object, headers = {}) {
    const answer = await server.app.inject({
      method,
      url,
      body,
      headers: { authorization: `Bearer ${token}`, ...headers },
    });
    const checkpoint = answer.headers[CHECKPOINT_HEADER];
    return {
      status: answer.statusCode,
      body: answer.body ? answer.json() : undefined,
      ...(checkpoint && { checkpoint }),
    };
  }
  return { call, profile, token };
}
