import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { CHAT_PATH, serverFrame, type ServerFrame } from '@hjs/domain/schemas/conversation';
import { WebSocket } from 'ws';
import type { TestServer, TestUser } from './test-server';

type FrameOf<Type> = Extract<ServerFrame, { type: Type }>;

/** A socket that has not signed in. It keeps every frame, checked against the schema. */
export async function openSocket(serverUrl: string, headers: Record<string, string> = {}) {
  const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + CHAT_PATH, { headers });
  const frames: ServerFrame[] = [];
  const taken = new Set<ServerFrame>();
  const news = new EventEmitter();
  socket.on('message', (data: Buffer) => {
    frames.push(serverFrame.parse(JSON.parse(data.toString())));
    news.emit('news');
  });
  socket.on('error', () => undefined);
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  socket.on('close', () => news.emit('news'));
  await once(socket, 'open');

  const send = (frame: unknown) => socket.send(JSON.stringify(frame));
  const all = <Type extends ServerFrame['type']>(type: Type) =>
    frames.filter((frame): frame is FrameOf<Type> => frame.type === type);

  /** The first frame of this type that has not been taken yet. Fails once the socket has closed. */
  async function next<Type extends ServerFrame['type']>(type: Type) {
    for (;;) {
      const frame = all(type).find((one) => !taken.has(one));
      if (frame && taken.add(frame)) return frame;
      if (socket.readyState === socket.CLOSED) throw new Error(`Closed with no "${type}" frame.`);
      await once(news, 'news');
    }
  }

  return {
    socket,
    /** Resolves with the close code. */
    closed,
    send,
    all,
    next,
    /** Sends a message and waits for its ack. */
    say(conversationId: string, text: string, clientId: string = randomUUID()) {
      send({ type: 'message.send', conversationId, clientId, text });
      return next('ack');
    },
    /** Sends a frame that has no answer, and waits until the server has handled it. */
    async tell(frame: object) {
      send(frame);
      send({ type: 'ping' });
      await next('pong');
    },
  };
}

export type ChatSocket = Awaited<ReturnType<typeof openSocket>>;

export async function connectChat(serverUrl: string, { token }: { token: string }) {
  const chat = await openSocket(serverUrl);
  chat.send({ type: 'auth', token });
  await chat.next('ready');
  return chat;
}

/** Starts their conversation as users do, by an invite, and returns its id. */
export async function introduce(recruiter: TestUser, candidate: TestUser, jobId?: string) {
  const invite = { email: candidate.email, jobId, sendEmail: false };
  const { token } = (await recruiter.post('/invites', invite).expect(201)).body as {
    token: string;
  };
  const accepted = await candidate.post(`/invites/${token}/accept`).expect(200);
  return (accepted.body as { conversationId: string }).conversationId;
}

/** A new recruiter and a new candidate with a conversation, each on a socket. */
export async function startChat(server: TestServer) {
  const [recruiter, candidate] = [await server.recruiter(), await server.candidate()];
  const conversationId = await introduce(recruiter, candidate);
  return {
    conversationId,
    recruiter: { ...recruiter, ...(await connectChat(server.url, recruiter)) },
    candidate: { ...candidate, ...(await connectChat(server.url, candidate)) },
  };
}
