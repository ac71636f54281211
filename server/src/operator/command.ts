import type { Command } from 'commander';
import type { z } from 'zod';
import type { Context } from '../context';
import type { Installation } from '../installation';

/** What a command gets. It runs inside the server when one is up, so it must not print. */
export interface CommandTools<Ctx = Context> {
  ctx: Ctx;
  /** Shows a line to the caller while the command runs. */
  progress: (text: string) => void;
  /** Aborted when the caller goes away or the server stops. */
  signal: AbortSignal;
}

export interface CommandOutput {
  /** For a person. */
  text: string;
  /** Printed instead with `--json`. */
  json: unknown;
}

interface Runnable<Input, Ctx> {
  name: string;
  description: string;
  /** Adds its arguments and options. Parse a path with `callerPath`. */
  declare: (command: Command) => Command;
  /** Whether it creates an installation where there is none. Others refuse, as it is likely a slip. */
  mayCreate?: boolean;
  /** Takes the arguments and options as one object, by their names. */
  run: (input: Input, tools: CommandTools<Ctx>) => Promise<CommandOutput>;
}

export type OperatorCommand =
  | (Runnable<unknown, Context> & { readsAnyRelease?: false })
  // Works on the schema of an older release too, and changes nothing.
  | (Runnable<unknown, Installation> & { readsAnyRelease: true });

export function defineCommand<Input, Ctx = Context>({
  input,
  run,
  ...command
}: Runnable<Input, Ctx> & { input: z.ZodType<Input> }): Runnable<unknown, Ctx> {
  return { ...command, run: async (raw, tools) => run(input.parse(raw), tools) };
}
