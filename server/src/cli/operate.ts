import { MINUTE_MS } from '@hjs/domain/rules/calendar';
import { closeContext, openContext } from '../context';
import { HeldByServer } from '../db/embedded/folder-lock';
import type { Opener } from '../db/opener';
import { workers } from '../features/all';
import { withUnchangedInstallation } from '../installation';
import { readAddress } from '../operator/address-file';
import { runInServer } from '../operator/client';
import type { CommandTools, OperatorCommand } from '../operator/command';
import { printable } from '../operator/printable';
import { readSettings, type Settings } from '../settings';
import { environment } from './environment';
import { createOpener } from './opener';
import { stopSignal } from './stop-signal';

/** Longer than any start or stop, so that a server that hangs does not hang its cron jobs too. */
const WAIT_FOR_SERVER_MS = 30 * MINUTE_MS;

interface Call extends Omit<CommandTools, 'ctx'> {
  command: OperatorCommand;
  input: unknown;
}

/** With no server running. Work that the command queues waits for the next start. */
async function runAlone(settings: Settings, opener: Opener, { command, input, ...tools }: Call) {
  if (command.readsAnyRelease) {
    return withUnchangedInstallation(settings, opener, (ctx) =>
      command.run(input, { ...tools, ctx }),
    );
  }
  const ctx = await openContext(settings, workers, { opener });
  try {
    tools.signal.throwIfAborted();
    return await command.run(input, { ...tools, ctx });
  } finally {
    await closeContext(ctx);
  }
}

async function run(settings: Settings, call: Call) {
  const { command, input, progress, signal } = call;
  const { name, mayCreate = false } = command;
  const opener = createOpener({ command: name, mayCreate, tell: console.error }, signal);
  let giveUpAt: number | undefined;
  for (;;) {
    const address = await readAddress(settings);
    const output = address && (await runInServer(address, { name, input }, progress, signal));
    try {
      return output ?? (await runAlone(settings, opener, call));
    } catch (error) {
      giveUpAt ??= performance.now() + WAIT_FOR_SERVER_MS;
      if (!(error instanceof HeldByServer) || performance.now() > giveUpAt) throw error;
      await opener.waitFor(`the server (process ${error.pid}) to finish starting or stopping`);
    }
  }
}

export async function operate(
  command: OperatorCommand,
  input: unknown,
  { json }: { json: boolean },
) {
  const progress = (text: string) => {
    if (!json) console.error(text);
  };
  const settings = readSettings(environment());
  const output = await run(settings, { command, input, progress, signal: stopSignal() });
  console.log(json ? printable(JSON.stringify(output.json)) : output.text);
}
