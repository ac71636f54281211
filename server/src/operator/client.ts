import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { createInterface } from 'node:readline';
import type { OperatorAddress } from './address-file';
import type { CommandOutput, CommandTools } from './command';
import { commandEvent, LOOPBACK, type CommandRequest } from './protocol';

const CUT_OFF = 'The server stopped before the command finished.';

async function post({ port, key }: OperatorAddress, body: CommandRequest, signal?: AbortSignal) {
  const headers = { authorization: `Bearer ${key}` };
  const outgoing = request({ host: LOOPBACK, port, method: 'POST', headers, agent: false, signal });
  try {
    const [response] = (await once(outgoing.end(JSON.stringify(body)), 'response')) as [
      IncomingMessage,
    ];
    if (response.statusCode === 200) return response;
    response.destroy();
    return null;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ECONNREFUSED') return null;
    signal?.throwIfAborted();
    throw new Error(CUT_OFF, { cause: error });
  }
}

/** Null when the address is left over from a server that crashed; nothing has run then. */
export async function runInServer(
  address: OperatorAddress,
  command: CommandRequest,
  progress: CommandTools['progress'],
  signal?: AbortSignal,
): Promise<CommandOutput | null> {
  const response = await post(address, command, signal);
  if (!response) return null;

  let last;
  try {
    // Split as bytes: newer Node also ends a line at U+2028 and U+2029, which JSON leaves unescaped.
    for await (const line of createInterface({ input: response.setEncoding('latin1') })) {
      last = commandEvent.parse(JSON.parse(Buffer.from(line, 'latin1').toString()));
      if (last.type === 'progress') progress(last.text);
    }
  } catch (error) {
    signal?.throwIfAborted();
    throw new Error(CUT_OFF, { cause: error });
  }
  if (last?.type === 'output') return { text: last.text, json: last.json };
  throw new Error(last?.type === 'error' ? last.text : CUT_OFF);
}
