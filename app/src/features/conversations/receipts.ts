import type { ServerFrame } from '@hjs/domain/schemas/conversation';
import { createStoredTexts } from './stored-texts';
import type { Transport } from './transport';

/** How far each conversation has been read, until the server confirms it. */
const { useTexts: receipts, load, change, clear } = createStoredTexts('read:');

type Receipts = ReturnType<typeof receipts.getState>;

export const clearReceipts = clear;

export const markRead = (conversationId: string, seq: number) =>
  change(conversationId, (waiting) => String(Math.max(Number(waiting), seq)));

/** Sends each receipt as it is made, and all that are unconfirmed on each new socket. */
export function startReceiptSender(userId: string, transport: Transport) {
  function sendChanged(now: Receipts, before: Receipts) {
    for (const [conversationId, seq] of Object.entries(now)) {
      if (seq && seq !== before[conversationId]) {
        transport.send({ type: 'message.read', conversationId, seq: Number(seq) });
      }
    }
  }
  const stop = receipts.subscribe(sendChanged);
  load();

  return {
    onFrame(frame: ServerFrame) {
      if (frame.type === 'ready') sendChanged(receipts.getState(), {});
      if (frame.type === 'message.read' && frame.userId === userId) {
        change(frame.conversationId, (waiting) => (Number(waiting) > frame.seq ? waiting : ''));
      }
      if (frame.type === 'error' && frame.code === 'not_found' && frame.conversationId) {
        change(frame.conversationId, () => '');
      }
    },
    stop,
  };
}
