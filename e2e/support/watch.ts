import type { BrowserContext } from '@playwright/test';

/** Adds to `problems` each uncaught error, breach of the content security policy and call to another host. */
export async function watch(context: BrowserContext, allowedOrigins: string[], problems: string[]) {
  context.on('weberror', (thrown) => problems.push(`Uncaught: ${thrown.error().stack ?? thrown.error()}`));
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (/^(http|ws)s?:$/.test(protocol) && !allowedOrigins.includes(origin))
      problems.push(`Called ${request.url()}`);
  });
  await context.exposeFunction('reportPolicyBreach', (breach) => problems.push(`Policy breached: ${breach}`));
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) =>
      (window as any).reportPolicyBreach(`${violatedDirective} by ${blockedURI}`),
    ),
  );
}
