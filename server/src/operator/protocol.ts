import { z } from 'zod';

export const LOOPBACK = '127.0.0.1';

export const commandRequest = z.object({ name: z.string(), input: z.unknown() });
export type CommandRequest = z.infer<typeof commandRequest>;

/** The answer is JSON lines: any number of `progress`, then one `output` or `error`. */
export const commandEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('progress'), text: z.string() }),
  z.object({ type: z.literal('output'), text: z.string(), json: z.unknown() }),
  z.object({ type: z.literal('error'), text: z.string() }),
]);
export type CommandEvent = z.infer<typeof commandEvent>;
