import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Device, PushPayload } from '@hjs/domain/schemas/notification';
import type { Settings } from '../settings';
import { appendJsonLine } from './json-lines';

export interface PushSender {
  /** Throw to have this push, to this device alone, tried again later. */
  send(token: string, payload: PushPayload, platform: Device['platform']): Promise<void>;
}

export const pushLogPath = (dataDir: string) => join(dataDir, 'push.log');

/** In production the log says what was sent to whom, and none of its text. */
const localSender = ({ dataDir, production }: Settings): PushSender => ({
  send: (token, payload) =>
    appendJsonLine(pushLogPath(dataDir), {
      token,
      payload: production ? { ...payload, title: '', body: '' } : payload,
    }),
});

async function operatorsSender(path: string): Promise<PushSender> {
  let send: PushSender['send'] | undefined;
  try {
    ({ send } = (await import(pathToFileURL(path).href)) as Partial<PushSender>);
  } catch (cause) {
    throw new Error(`Check the settings: PUSH_SENDER did not load (${String(cause)}).`, { cause });
  }
  if (typeof send !== 'function') {
    throw new Error('Check the settings: PUSH_SENDER must export a function named send.');
  }
  return { send };
}

export const createPushSender = async (settings: Settings) =>
  settings.pushSender === undefined
    ? localSender(settings)
    : await operatorsSender(settings.pushSender);
