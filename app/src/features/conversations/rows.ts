import { localDate } from '@hjs/domain/rules/calendar';
import type { Message } from '@hjs/domain/schemas/conversation';

import type { Delivery, Unsent } from './outbox';

export type Status = Delivery | { state: 'received' } | { state: 'sent' } | { state: 'read' };

export interface MessageRow {
  /** The same before and after the ack, so that the bubble stays where it is. */
  key: string;
  clientId: string;
  text: string;
  at: string;
  status: Status;
  /** On the first message of a local day, that date. */
  day: string | null;
}

interface Sources {
  thread: readonly Message[];
  unsent: readonly Unsent[];
  userId: string | undefined;
  partnerReadSeq: number;
  timeZone: string;
}

const keyOf = ({ senderId, clientId }: Message | Unsent) => `${senderId}:${clientId}`;

/** The stored messages and then the unsent ones, newest first, as an inverted list takes them. */
export function messageRows({
  thread,
  unsent,
  userId,
  partnerReadSeq,
  timeZone,
}: Sources): MessageRow[] {
  const statusOf = ({ senderId, seq }: Message): Status => {
    if (senderId !== userId) return { state: 'received' };
    return { state: seq <= partnerReadSeq ? 'read' : 'sent' };
  };
  const rowOf = (one: Message | Unsent, moment: Date, status: Status) => ({
    key: keyOf(one),
    clientId: one.clientId,
    text: one.text,
    at: moment.toISOString(),
    day: localDate(moment, timeZone),
    status,
  });
  // After a lost ack, a catch-up can bring a message that is still in the outbox.
  const stored = new Set(thread.map(keyOf));
  return [
    ...thread.map((one) => rowOf(one, new Date(one.createdAt), statusOf(one))),
    ...unsent
      .filter((one) => !stored.has(keyOf(one)))
      .map((one) => rowOf(one, new Date(one.queuedAt), one.delivery)),
  ]
    .map((row, index, rows) => ({ ...row, day: row.day === rows[index - 1]?.day ? null : row.day }))
    .reverse();
}
