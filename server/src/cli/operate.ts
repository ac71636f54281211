import { closeContext, openContext } from '../context';
import { workers } from '../features/all';
import { readAddress } from '../operator/address-file';
import { runInServer } from '../operator/client';
import type { CommandTools, OperatorCommand } from '../operator/command';
import { readSettings, type Settings } from '../settings';
import { environment } from './environment';
import { stopSignal } from './stop-signal';

/** With no server running. Work that the command queues waits for the next start. */
async function runAlone(
  settings: Settings,
  run: (tools: Omit<CommandTools, 'progress'>) => ReturnType<OperatorCommand['run']>,
) {
  const signal = stopSignal();
  const ctx = await openContext(settings, workers);
  try {
    signal.throwIfAborted();
    return await run({ ctx, signal });
  } finally {
    await closeContext(ctx);
  }
}

export async function operate(
  command: OperatorCommand,
  input: unknown,
  { json }: { json: boolean },
) {
  const settings = readSettings(environment());
  const progress = (text: string) => {
    if (!json) console.error(text);
  };
  const address = await readAddress(settings);
  const output =
    (address && (await runInServer(address, { name: command.name, input }, progress))) ??
    (await runAlone(settings, (tools) => command.run(input, { ...tools, progress })));
  console.log(json ? JSON.stringify(output.json) : output.text);
}
