import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const ACCOUNT = { user: 'jobs', password: 'p@ss word' };

/** Resolves to accept, to a code to refuse, or never. */
type Reply = (address: string) => Promise<number | undefined> | number | undefined;

/** A real mail server on loopback that requires STARTTLS and a password. */
export async function startSmtpServer(port = 0) {
  const received: { to: string; source: string }[] = [];
  const replies: Partial<Record<'signIn' | 'recipient' | 'message', Reply>> = {};

  async function reply(step: keyof typeof replies, address: string) {
    const responseCode = await replies[step]?.(address);
    if (responseCode) throw Object.assign(new Error(`Not for ${address}`), { responseCode });
  }

  const server = new SMTPServer({
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username = '', password }, { secure }, done) {
      const isKnown = secure && username === ACCOUNT.user && password === ACCOUNT.password;
      reply('signIn', username).then(() => done(null, isKnown ? { user: username } : {}), done);
    },
    onRcptTo({ address }, _, done) {
      reply('recipient', address).then(() => done(), done);
    },
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo[0]?.address ?? '';
      text(stream)
        .then(async (source) => {
          await reply('message', to);
          received.push({ to, source });
        })
        .then(() => done(), done);
    },
  });
  // A client that gives up resets its connection.
  server.on('error', () => undefined);
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: smtpUrl((server.server.address() as AddressInfo).port),
    received,
    replies,
    stop: () => new Promise<void>((closed) => server.close(closed)),
  };
}

/** The certificate is the library's own, which nobody has signed. */
export const smtpUrl = (port: number) =>
  `smtp://${ACCOUNT.user}:${encodeURIComponent(ACCOUNT.password)}@127.0.0.1:${port}` +
  '?requireTLS=true&tls.rejectUnauthorized=false';
