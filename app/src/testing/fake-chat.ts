import { conversationsApi } from '@hjs/domain/api/conversations';
import { LIMITS } from '@hjs/domain/limits';
import { clientFrame, type Message, type ServerFrame } from '@hjs/domain/schemas/conversation';

import { candidate, recruiter } from './accounts';
import { fakeApi } from './fake-api';

export const CONVERSATION_ID = '00000000-0000-4000-8000-0000000000c1';

/** Stands in for `/chat` and the routes of the sample accounts' one conversation. */
export function serveChat() {
  const later = (act: () => void) => void Promise.resolve().then(act);

  class FakeSocket {
    onopen?: () => void;
    onmessage?: (event: { data: string }) => void;
    onclose?: (event: { code: number }) => void;
    isOpen = chat.reachable;
    /** Carries nothing, and does not say so. */
    dead = false;

    constructor() {
      chat.sockets.push(this);
      later(() => (this.isOpen ? this.onopen?.() : this.onclose?.({ code: 1006 })));
    }
    send(data: string) {
      if (!this.dead) later(() => answer(this, clientFrame.parse(JSON.parse(data))));
    }
    close() {
      this.isOpen = false;
    }
    tell(frame: ServerFrame) {
      if (this.isOpen && !this.dead) this.onmessage?.({ data: JSON.stringify(frame) });
    }
  }

  function answer(socket: FakeSocket, frame) {
    chat.received.push(frame);
    if (frame.type === 'auth') socket.tell({ type: 'ready' });
    if (frame.type === 'ping') socket.tell({ type: 'pong' });
    if (frame.type === 'message.read') socket.tell({ ...frame, userId: candidate.user.id });
    if (frame.type !== 'message.send' || !chat.takesMessages) return;
    const known = chat.messages.find(({ clientId }) => clientId === frame.clientId);
    socket.tell({ type: 'ack', ...(known ?? chat.store(frame.text, candidate, frame.clientId)) });
  }

  const chat = {
    reachable: true,
    /** When off, a message gets no answer at all. */
    takesMessages: true,
    sockets: [] as FakeSocket[],
    received: [],
    messages: [] as Message[],
    texts: () => chat.messages.map(({ text }) => text),
    tell: (frame: ServerFrame) => chat.sockets.at(-1)?.tell(frame),
    /** Stores a message without telling any socket. */
    store(text: string, sender = recruiter, clientId = `${chat.messages.length}`) {
      const message = {
        id: CONVERSATION_ID.slice(0, -6) + String(chat.messages.length).padStart(6, '0'),
        conversationId: CONVERSATION_ID,
        seq: chat.messages.length + 1,
        senderId: sender.user.id,
        createdAt: new Date().toISOString(),
        ...{ clientId, text },
      };
      chat.messages.push(message);
      return message;
    },
  };

  const conversation = {
    id: CONVERSATION_ID,
    partner: { id: recruiter.user.id, name: 'Sample Recruiter', organization: null },
    lastMessageAt: new Date().toISOString(),
    ...{ job: null, application: null, lastMessage: null, unreadCount: 0, partnerReadSeq: 0 },
  };
  fakeApi.on(conversationsApi.list, { items: [conversation] });
  fakeApi.on(conversationsApi.get, conversation);
  fakeApi.on(conversationsApi.unread, { count: 0 });
  fakeApi.on(conversationsApi.messages, ({ query: { after, before = Infinity } }) => {
    const size = LIMITS.messagesPageSize;
    const all = chat.messages.filter(({ seq }) => seq > (after ?? 0) && seq < before);
    const items = after === undefined ? all.slice(-size) : all.slice(0, size);
    return { items, ...(all.length > size && { nextPage: 2 }) };
  });
  Object.assign(globalThis, { WebSocket: FakeSocket });
  return chat;
}
