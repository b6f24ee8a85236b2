import type { TestServer } from './testServer';

export async function clientFor(server: TestServer, email: string) {
  const { token, profile } = await server.signIn(email);
  async function call(method, url: string, body?: object) {
    const answer = await server.app.inject({
      method,
      url,
      body,
      headers: { authorization: `Bearer ${token}` },
    });
    return { status: answer.statusCode, body: answer.body ? answer.json() : undefined };
  }
  return { call, profile };
}
