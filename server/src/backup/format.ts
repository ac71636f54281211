import { z } from 'zod';

/**
 * An archive holds, in this order: the manifest, `tables/NAME/N.json`, `work/N.json`, `files/KEY`
 * and the summary. A change to that layout takes a new number; a migration does not.
 */
export const FORMAT = 1;

export const MANIFEST = 'manifest.json';
export const SUMMARY = 'summary.json';

export const formatOnly = z.object({ format: z.number() });

export const manifestSchema = formatOnly.extend({
  createdAt: z.iso.datetime(),
  migrations: z.array(z.string()),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()) })),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Each value is in PostgreSQL's own text form, which loses nothing and suits both engines. */
export type TextRow = (string | null)[];

/** The queue's name, and the work's data as JSON. */
export const workRows = z.array(z.tuple([z.string(), z.string()]));

export const summarySchema = z.object({
  accounts: z.number(),
  records: z.number(),
  files: z.number(),
});
export type Summary = z.infer<typeof summarySchema>;

export const parseJson = (content: Buffer | string): unknown => JSON.parse(content.toString());
