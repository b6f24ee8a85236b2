import { findCode } from './testServer';

export async function askForCodes(server, { call, profile }, email: string) {
  await call('POST', '/account/email-change/codes', { email });
  const [code, currentCode] = [email, profile.email].map((to) => findCode(server.output, to, 'Email change'));
  return { email, code, currentCode };
}

export async function askToMove(server, client, email: string, { withBothCodes = false } = {}) {
  const codes = await askForCodes(server, client, email);
  return client.call('POST', '/account/email-change', withBothCodes ? codes : { email, code: codes.code });
}
