import type { Command } from 'commander';
import type { z } from 'zod';
import type { Context } from '../context';

/** What a command gets. It runs inside the server when one is up, so it must not print. */
export interface CommandTools {
  ctx: Context;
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

export interface OperatorCommand {
  name: string;
  description: string;
  /** Adds its arguments and options. Parse a path with `callerPath`. */
  declare: (command: Command) => Command;
  /** Takes the arguments and options as one object, by their names. */
  run: (input: unknown, tools: CommandTools) => Promise<CommandOutput>;
}

interface CommandDefinition<Input> extends Omit<OperatorCommand, 'run'> {
  input: z.ZodType<Input>;
  run: (input: Input, tools: CommandTools) => Promise<CommandOutput>;
}

export function defineCommand<Input>({
  input,
  run,
  ...command
}: CommandDefinition<Input>): OperatorCommand {
  return { ...command, run: async (raw, tools) => run(input.parse(raw), tools) };
}
