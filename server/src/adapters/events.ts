import { EventEmitter } from 'node:events';
import type { Database, Db } from '../db/database';
import { notifyChannel } from '../db/sql';
import { describeError, type Log } from '../log';

const CHANNEL = 'events';
const RESUMED = Symbol('resumed');

interface Topic<T> {
  name: string;
  /** Never set: it only carries the type of the topic's events. */
  event?: T;
}

export const defineTopic = <T>(name: string): Topic<T> => ({ name });

export interface Events {
  /**
   * Delivered when `db` commits, to every process including this one. Send ids rather than records:
   * an event must stay under 8,000 bytes of JSON. Equal events of one transaction arrive once.
   */
  publish<T>(db: Db, topic: Topic<T>, event: NoInfer<T>): Promise<void>;
  subscribe<T>(topic: Topic<T>, handler: (event: T) => unknown): () => void;
  /** Fires after an outage, in which events may have been missed. */
  onResume(handler: () => unknown): () => void;
}

export async function createEvents(database: Database, log: Log): Promise<Events> {
  const emitter = new EventEmitter().setMaxListeners(0);
  const keyOf = (topicName: string) => `topic:${topicName}`;

  function on(key: string | symbol, handler: (event: never) => unknown): () => void {
    // One failing subscriber must reach neither the others nor the database connection.
    const guarded = async (event: never) => {
      try {
        await handler(event);
      } catch (error) {
        log.error('An event handler failed', { event: String(key), ...describeError(error) });
      }
    };
    const listener = (event: unknown) => void guarded(event as never);
    emitter.on(key, listener);
    return () => void emitter.off(key, listener);
  }

  await database.listen(
    CHANNEL,
    (text) => {
      const { topic, event } = JSON.parse(text) as { topic: string; event: unknown };
      emitter.emit(keyOf(topic), event);
    },
    () => emitter.emit(RESUMED),
  );

  return {
    publish: (db, topic, event) =>
      notifyChannel(db, CHANNEL, JSON.stringify({ topic: topic.name, event })),
    subscribe: (topic, handler) => on(keyOf(topic.name), handler),
    onResume: (handler) => on(RESUMED, handler),
  };
}
