import {
  CLOSE_CODES,
  serverFrame,
  type ClientFrame,
  type ServerFrame,
} from '@hjs/domain/schemas/conversation';

export const HEARTBEAT_MS = 25_000;
export const ANSWER_MS = 10_000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;

interface TransportOptions {
  url: string;
  token: string;
  onFrame: (frame: ServerFrame) => void;
  /** A socket has ended. What was sent on it may or may not have arrived. */
  onDown: () => void;
  /** The server did not accept the token. */
  onRefused: () => void;
}

type State =
  { name: 'stopped' } | { name: 'waiting' } | { name: 'connecting' | 'ready'; socket: WebSocket };

/** A frame that this version of the app does not know is skipped. */
function readFrame(data: unknown) {
  try {
    return serverFrame.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** Keeps one signed-in socket alive. It knows nothing of messages, screens or the app's life. */
export function createTransport({ url, token, onFrame, onDown, onRefused }: TransportOptions) {
  let state: State = { name: 'stopped' };
  let failures = 0;
  /** Only ever one thing is awaited: a retry, an answer or the next heartbeat. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function after(ms: number, act: () => void) {
    clearTimeout(timer);
    timer = setTimeout(act, ms);
  }

  function stop() {
    clearTimeout(timer);
    const old = state;
    state = { name: 'stopped' };
    if (!('socket' in old)) return;
    // A dead socket can take an hour to report its close, so nothing waits for that.
    old.socket.onopen = old.socket.onmessage = old.socket.onclose = null;
    old.socket.close();
    onDown();
  }

  function reconnect() {
    stop();
    state = { name: 'waiting' };
    const longest = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
    // The spread keeps every phone from returning at the same moment after a restart.
    after(longest * (0.5 + Math.random() / 2), connect);
  }

  function connect() {
    const socket = new WebSocket(url);
    state = { name: 'connecting', socket };
    after(ANSWER_MS, reconnect);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
    socket.onmessage = ({ data }) => {
      const frame = readFrame(data);
      if (!frame) return;
      if (frame.type === 'ready') state = { name: 'ready', socket };
      // Signing in proves little: a server in trouble may drop every socket right after.
      if (frame.type === 'pong' || frame.type === 'ack') failures = 0;
      if (state.name === 'ready') after(HEARTBEAT_MS, ping);
      onFrame(frame);
    };
    socket.onclose = ({ code }) => {
      reconnect();
      if (code === CLOSE_CODES.unauthenticated) onRefused();
    };
  }

  function send(frame: ClientFrame) {
    if (state.name === 'ready') state.socket.send(JSON.stringify(frame));
  }

  function ping() {
    send({ type: 'ping' });
    after(ANSWER_MS, reconnect);
  }

  return {
    /** Connects without waiting out the back-off, or tests the socket that seems to be up. */
    wake() {
      if (state.name === 'ready') ping();
      else if (state.name !== 'connecting') connect();
    },
    isReady: () => state.name === 'ready',
    send,
    reconnect,
    stop,
  };
}

export type Transport = ReturnType<typeof createTransport>;
