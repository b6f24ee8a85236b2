import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export const MAIL_FROM = 'diary@example.com';

/** A real SMTP server on a free loopback port. With no `options` it has no TLS and asks for no password. */
export async function startMailServer(options = {}) {
  const smtp = new SMTPServer({
    disableReverseLookup: true,
    ...('cert' in options ? {} : { authOptional: true, disabledCommands: ['STARTTLS'] }),
    closeTimeout: 1,
    onRcptTo: ({ address }, _, done) =>
      done(
        mail.isRefusing || mail.closedMailboxes.includes(address)
          ? new Error(`No mailbox ${address}`)
          : undefined,
      ),
    onData(stream, { envelope, secure, user }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(({ from, subject, text }) => {
        mail.inbox.push({ to, from: from.text, subject, text, secure, user });
        done();
      }, done);
    },
    ...options,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  // A client that refuses the certificate hangs up, which is reported here.
  smtp.on('error', () => undefined);
  const { port } = smtp.server.address();
  const mail = {
    port,
    env: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM },
    inbox: [],
    isRefusing: false,
    closedMailboxes: [],
    lastCode: (address?: string) =>
      /\b(\d{6}|\d{4}( \d{4}){3})\b/.exec(
        mail.inbox.findLast(({ to }) => !address || to[0] === address).text,
      )[0],
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return mail;
}
