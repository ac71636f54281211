import { z } from 'zod';

/** `later` is due after hire. */
export const NEEDS = ['required', 'later', 'preferred'] as const;
export type Need = (typeof NEEDS)[number];

/** `expiring` ends within 60 days, or within the job's weeks counted from today. */
export const FIT_STATES = ['held', 'expiring', 'expired', 'missing'] as const;
export type FitState = (typeof FIT_STATES)[number];

export const certificationFit = z.object({
  name: z.string(),
  need: z.enum(NEEDS),
  state: z.enum(FIT_STATES),
});
export type CertificationFit = z.infer<typeof certificationFit>;

export const jobFit = z.object({ credentials: z.array(certificationFit) });
