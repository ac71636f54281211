import { z } from 'zod';

export const errorAnswer = z.object({
  error: z.looseObject({
    code: z.string(),
    message: z.string(),
    /** For `invalid_request`: a message per field, by its dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
