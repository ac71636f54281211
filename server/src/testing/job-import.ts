import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { importJobs, type ImportOptions } from '../features/job-import/import-jobs';
import type { TestServer } from './test-server';

/** A new recruiter, with the means to import files for them and read back their jobs. */
export async function createImporter(server: TestServer) {
  const recruiter = await server.recruiter();
  return {
    recruiter,
    async load(content: string | Uint8Array, options: Partial<ImportOptions> = {}) {
      const path = join(server.ctx.settings.dataDir, `${randomUUID()}.csv`);
      await writeFile(path, content);
      const summary = await importJobs(server.ctx, {
        path,
        recruiterEmail: recruiter.email,
        ...options,
      });
      return summary.toJSON();
    },
    jobs: () =>
      server.ctx.db('jobs').where({ recruiterId: recruiter.id }).orderBy(['importKey', 'title']),
  };
}
