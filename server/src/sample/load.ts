import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../context';
import { loadSampleAccounts } from './accounts';
import { loadSampleApplications } from './applications';
import { loadSampleConversation } from './conversation';
import { loadSampleCredentials } from './credentials';
import { keepSampleJobsRecent, loadSampleJobs } from './jobs';
import { loadSampleSaved } from './saved';

const markerIn = (dataDir: string) => join(dataDir, 'sample-data-loaded');

export const holdsSampleData = (dataDir: string) => existsSync(markerIn(dataDir));

/**
 * Loads the demo's data once, so that what a visitor changes survives a restart. A load that was
 * cut short runs again from the top, so each step must be safe to repeat.
 */
export async function loadSampleData(ctx: Context) {
  const { dataDir } = ctx.settings;
  if (holdsSampleData(dataDir)) return keepSampleJobsRecent.run(ctx);

  const { recruiter, candidate } = await loadSampleAccounts(ctx);
  await loadSampleJobs(ctx);
  await loadSampleCredentials(ctx, candidate);
  await loadSampleApplications(ctx, candidate);
  await loadSampleSaved(ctx, candidate);
  await loadSampleConversation(ctx, recruiter.id, candidate.id);

  await writeFile(markerIn(dataDir), '');
}
