import { countOf } from '@hjs/domain/format/words';
import { email } from '@hjs/domain/schemas/fields';
import { newRecruiter } from '@hjs/domain/schemas/user';
import type { Command } from 'commander';
import { z } from 'zod';
import { addRecruiter } from '../../features/auth/recruiters';
import { listRecruiters, setSuspended } from '../../features/moderation/recruiters';
import { latestReports, type ListedReport } from '../../features/moderation/reports';
import { defineCommand } from '../command';
import { printable } from '../printable';

export const addRecruiterCommand = defineCommand({
  name: 'add-recruiter',
  description: 'create a recruiter account',
  declare: (command) =>
    command
      .requiredOption('--email <address>', 'the address that they sign in with')
      .requiredOption('--name <name>', 'their name, as candidates see it')
      .option('--organization <name>', 'their employer or agency'),
  mayCreate: true,
  input: newRecruiter,
  async run(input, { ctx }) {
    const { id, email } = await addRecruiter(ctx, input);
    return { text: `Added the recruiter ${email}.`, json: { id, email } };
  },
});

export const listRecruitersCommand = defineCommand({
  name: 'list-recruiters',
  description: 'list recruiters, with their open jobs, reports and blocks',
  declare: (command) => command,
  input: z.object({}),
  async run(_input, { ctx }) {
    const items = await listRecruiters(ctx.db);
    const lines = items.map(({ email, name, organization, suspendedAt, ...counts }) =>
      [
        email,
        suspendedAt ? `suspended ${suspendedAt.toISOString()}` : 'active',
        countOf(counts.openJobs, 'open job'),
        countOf(counts.reports, 'report'),
        countOf(counts.blocks, 'block'),
        printable([name, organization].filter(Boolean).join(', ')),
      ].join('  '),
    );
    return { text: lines.join('\n') || 'There are no recruiters.', json: { items } };
  },
});

const describeReport = (report: ListedReport) =>
  [
    `${report.createdAt.toISOString()}  ${report.candidate} reported ${report.recruiter}`,
    `  Reason: ${report.reason}`,
    ...report.excerpts.map((text) => `  ${report.conversationId ? 'Message' : 'Job'}: ${text}`),
  ]
    .map(printable)
    .join('\n');

export const listReportsCommand = defineCommand({
  name: 'list-reports',
  description: "list candidates' reports, newest first",
  declare: (command) => command.option('--limit <count>', 'how many to list', '100'),
  input: z.object({ limit: z.coerce.number().int().min(1).max(1_000_000).default(100) }),
  async run({ limit }, { ctx }) {
    const reports = await latestReports(ctx.db, limit + 1);
    const items = reports.slice(0, limit);
    const paragraphs = items.map(describeReport);
    if (reports.length > limit) paragraphs.push('There are older reports. Raise --limit for more.');
    return { text: paragraphs.join('\n\n') || 'There are no reports.', json: { items } };
  },
});

const byEmail = {
  declare: (command: Command) =>
    command.requiredOption('--email <address>', "the recruiter's address"),
  input: z.object({ email }),
};

export const suspendRecruiterCommand = defineCommand({
  name: 'suspend-recruiter',
  description: 'sign a recruiter out, keep them out and hide their jobs',
  ...byEmail,
  async run({ email }, { ctx }) {
    const changed = await setSuspended(ctx, email, true);
    const text = changed
      ? `Suspended ${email}. They are signed out, and their jobs are hidden.`
      : `${email} is already suspended.`;
    return { text, json: { email, changed } };
  },
});

export const reinstateRecruiterCommand = defineCommand({
  name: 'reinstate-recruiter',
  description: "end a recruiter's suspension",
  ...byEmail,
  async run({ email }, { ctx }) {
    const changed = await setSuspended(ctx, email, false);
    const text = changed
      ? `Reinstated ${email}. They can sign in, and their jobs are back.`
      : `${email} is not suspended.`;
    return { text, json: { email, changed } };
  },
});
