import { formatNumber } from '@hjs/domain/format/words';
import { z } from 'zod';
import { importJobs } from '../../features/job-import/import-jobs';
import { callerPath } from '../caller-path';
import { defineCommand } from '../command';

const PROGRESS_STEPS = 10;

export const importJobsCommand = defineCommand({
  name: 'import-jobs',
  description: "load or update a recruiter's jobs from a CSV file",
  declare: (command) =>
    command
      .argument('<file>', 'the CSV file', callerPath)
      .requiredOption('--recruiter <address>', 'the recruiter who owns the jobs')
      .option('--close-missing', 'close their imported jobs that the file no longer lists')
      .option('--force', 'close them even if the file looks empty or incomplete')
      .option('--dry-run', 'report what would happen, and save nothing'),
  input: z.object({
    file: z.string(),
    recruiter: z.string(),
    closeMissing: z.boolean().default(false),
    force: z.boolean().default(false),
    dryRun: z.boolean().default(false),
  }),
  async run({ file, recruiter, ...options }, { ctx, progress, signal }) {
    let shownStep = 0;
    const summary = await importJobs(
      ctx,
      { path: file, recruiterEmail: recruiter, ...options, signal },
      ({ done, total }) => {
        const step = Math.floor((done / total) * PROGRESS_STEPS);
        if (step === shownStep) return;
        shownStep = step;
        progress(`${formatNumber(done)} of ${formatNumber(total)} rows`);
      },
    );
    return { text: summary.describe(), json: summary.toJSON() };
  },
});
