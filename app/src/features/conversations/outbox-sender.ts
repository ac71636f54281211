import type { ServerFrame } from '@hjs/domain/schemas/conversation';
import { toast } from '@/components/feedback/toast';

import { loadOutbox, removeUnsent, setDelivery, useOutbox, type Unsent } from './outbox';
import { ANSWER_MS, type Transport } from './transport';

/** Sends that go unanswered on a socket that had signed in, before the user is told. */
export const MOST_TRIES = 5;

/** With these refusals the conversation is gone, and no retry can succeed. */
const FINAL_CODES = ['not_found', 'account_deleted'];

/** Sends one account's outbox, a message at a time, so that none overtakes another. */
export function startOutboxSender(userId: string, transport: Transport) {
  let inFlight: { item: Unsent; deadline: ReturnType<typeof setTimeout> } | undefined;
  let loaded = false;
  let tries = 0;

  function sendNext() {
    if (!loaded || inFlight || !transport.isReady()) return;
    const item = useOutbox
      .getState()
      .find(({ senderId, delivery }) => senderId === userId && delivery.state === 'pending');
    if (!item) return;
    const { conversationId, clientId, text } = item;
    tries += 1;
    inFlight = { item, deadline: setTimeout(transport.reconnect, ANSWER_MS) };
    transport.send({ type: 'message.send', conversationId, clientId, text });
  }

  function clearInFlight() {
    const item = inFlight?.item;
    clearTimeout(inFlight?.deadline);
    inFlight = undefined;
    return item;
  }

  function takeAnswered(clientId: string | undefined) {
    if (!inFlight || inFlight.item.clientId !== clientId) return undefined;
    tries = 0;
    return clearInFlight();
  }

  function onRefusal({ code, message, clientId }: Extract<ServerFrame, { type: 'error' }>) {
    const conversationId = takeAnswered(clientId)?.conversationId;
    if (!conversationId) return;
    if (FINAL_CODES.includes(code)) {
      toast.error(`Your message was not sent. ${message}`);
      removeUnsent((one) => one.conversationId === conversationId);
    } else {
      setDelivery(conversationId, { state: 'failed', reason: message });
    }
  }

  const unsubscribe = useOutbox.subscribe(sendNext);
  void loadOutbox(userId)
    .catch(() => toast.error('Your unsent messages could not be read. Restart the app.'))
    .then(() => {
      loaded = true;
      sendNext();
    });

  return {
    onFrame(frame: ServerFrame) {
      if (frame.type === 'error') onRefusal(frame);
      // The echo of one's own message proves as much as its ack.
      if ((frame.type === 'ack' || frame.type === 'message.new') && frame.senderId === userId) {
        takeAnswered(frame.clientId);
        removeUnsent(({ clientId }) => clientId === frame.clientId);
      }
      sendNext();
    },
    onDown() {
      const item = clearInFlight();
      if (!item || tries < MOST_TRIES) return;
      tries = 0;
      setDelivery(item.conversationId, { state: 'failed', reason: 'The server did not answer.' });
    },
    stop: unsubscribe,
  };
}
