import { z } from 'zod';
import { id, instant } from './fields';

export const credentialDemand = z.object({
  /** For each credential, how many of the holder's matches and open applications need it. */
  items: z.array(z.object({ credentialId: id, matches: z.int(), applications: z.int() })),
  /** What the most matches require and the wallet lacks. `credentialId` is an expired one. */
  lacking: z.array(z.object({ name: z.string(), matches: z.int(), credentialId: id.nullable() })),
});
export type CredentialDemand = z.infer<typeof credentialDemand>;

/** Who sees a credential now, and so sees each change to it. */
export const credentialViewers = z.object({
  links: z.array(z.object({ id, createdAt: instant })),
  recruiters: z.array(
    z.object({
      name: z.string().nullable(),
      organization: z.string().nullable(),
      applications: z.array(z.object({ id, title: z.string() })),
    }),
  ),
});
export type CredentialViewers = z.infer<typeof credentialViewers>;
