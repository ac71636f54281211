import { afterAll, expect, test, vi } from 'vitest';
import { connectChat, openSocket } from '../../testing/chat-socket';
import { startTestServer } from '../../testing/test-server';

vi.mock('@hjs/domain/limits', async (real) => ({
  LIMITS: { ...(await real()).LIMITS, anonymousSockets: 3, badTokensPerMinute: 2 },
}));

const server = await startTestServer({ env: { TRUST_PROXY: '1' } });
afterAll(() => server.stop());

/** The first address is the caller's own claim, which the proxy passes on. */
const from = (address, claim = '') => ({ 'X-Forwarded-For': `${claim}, ${address}` });

test('calls with a bad token are limited per address, and signed-in colleagues are not', async () => {
  const colleague = await server.signIn();
  const call = (token, address) =>
    server.anonymous.get('/me').set(from(address)).auth(token, { type: 'bearer' });
  for (const status of [401, 401, 429]) await call('wrong', '192.0.2.1').expect(status);
  await call(colleague.token, '192.0.2.1').expect(200);
  await call('wrong', '192.0.2.2').expect(401);
});

test('so are sockets with a bad token', async () => {
  async function signIn(token, headers) {
    const chat = await openSocket(server.url, headers);
    chat.send({ type: 'auth', token });
    return chat;
  }
  for (const [place, code] of [4401, 4401, 4429].entries()) {
    expect(await (await signIn('wrong', from('192.0.2.3', `10.0.0.${place}`))).closed).toBe(code);
  }
  expect(await (await signIn('wrong', from('192.0.2.4'))).closed).toBe(4401);
  await (await signIn((await server.signIn()).token, from('192.0.2.3'))).next('ready');
});

test('sockets that never sign in make way for newer ones, oldest first', async () => {
  const user = await server.signIn();
  const signedIn = await connectChat(server.url, user);
  const elsewhere = await openSocket(server.url, from('192.0.2.5'));
  const idle = [];
  for (let count = 0; count < 3; count++) idle.push(await openSocket(server.url));

  await connectChat(server.url, user);
  expect(await idle[0].closed).toBe(1006);
  for (const chat of [idle[1], elsewhere]) {
    chat.send({ type: 'auth', token: user.token });
    await chat.next('ready');
  }
  await signedIn.tell({ type: 'ping' });
});
