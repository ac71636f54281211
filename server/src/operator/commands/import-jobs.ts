import { formatNumber } from '@hjs/domain/format/words';
import { z } from 'zod';
import { describeSummary } from '../../features/job-import/describe-summary';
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
      .option('--dry-run', 'report what would happen, and save nothing'),
  input: z.object({
    file: z.string(),
    recruiter: z.string(),
    closeMissing: z.boolean().default(false),
    dryRun: z.boolean().default(false),
  }),
  async run({ file, recruiter, closeMissing, dryRun }, { ctx, progress, signal }) {
    let shownStep = 0;
    const summary = await importJobs(
      ctx,
      { path: file, recruiterEmail: recruiter, closeMissing, dryRun, signal },
      ({ done, total }) => {
        const step = Math.floor((done / total) * PROGRESS_STEPS);
        if (step === shownStep) return;
        shownStep = step;
        progress(`${formatNumber(done)} of ${formatNumber(total)} rows`);
      },
    );
    const { created, updated, unchanged, closed, skipped } = summary;
    return {
      text: describeSummary(summary, dryRun),
      json: { created, updated, unchanged, closed, skipped },
    };
  },
});
