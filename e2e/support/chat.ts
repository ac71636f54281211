import type { Page } from '@playwright/test';
import { introduce } from '../../server/src/testing/chat-socket';
import type { TestServer, TestUser } from '../../server/src/testing/test-server';

/** A recruiter and a nurse who already have a conversation, about a job. */
export async function acquaintances(server: TestServer) {
  const [recruiter, nurse] = [await server.recruiter(), await server.candidate()];
  const job = await server.postJob(recruiter);
  const id = await introduce(recruiter, nurse, job.id);
  return { recruiter, nurse, job, id, path: `/conversations/${id}` };
}

export const composer = (page: Page) => page.getByRole('textbox', { name: 'Message' });

export async function write(page: Page, text: string) {
  await composer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function storedTexts(user: TestUser, path: string) {
  const { items } = (await user.get(`${path}/messages`).expect(200)).body;
  return items.map(({ text }) => text);
}

/** Plays the user leaving the app and coming back, which a headless browser never does. */
export const setInFront = (page: Page, inFront: boolean) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    },
    inFront ? 'visible' : 'hidden',
  );

/** Stands between the page's sockets and the server. Call it before the page opens. */
export async function unreliableLine(page: Page) {
  let lost = new Set<string>();
  const line = {
    sockets: 0,
    /** Refuses new sockets. */
    blocked: false,
    /** The socket that is open now stops carrying frames in these directions, and says nothing. */
    lose(...directions: ('up' | 'down')[]) {
      for (const direction of directions) lost.add(direction);
    },
  };
  await page.routeWebSocket('**/chat', (socket) => {
    if (line.blocked) return socket.close();
    const losing = (lost = new Set());
    const server = socket.connectToServer();
    line.sockets += 1;
    socket.onMessage((frame) => losing.has('up') || server.send(frame));
    server.onMessage((frame) => losing.has('down') || socket.send(frame));
  });
  return line;
}
