import { countOf } from '@hjs/domain/format/words';
import { z } from 'zod';
import { backUp } from '../../backup/back-up';
import type { Summary } from '../../backup/format';
import { restore } from '../../backup/restore';
import type { Installation } from '../../installation';
import { callerPath } from '../caller-path';
import { defineCommand, type CommandTools, type OperatorCommand } from '../command';

const input = z.object({ file: z.string() });

const contents = ({ accounts, records, files }: Summary) =>
  `${countOf(accounts, 'account')}, ${countOf(records, 'record')} and ${countOf(files, 'file')}`;

const backup = defineCommand({
  name: 'backup',
  description: 'write all records and files to one archive; the service may keep running',
  declare: (command) => command.argument('<file>', 'the archive to write (.tar.gz)', callerPath),
  input,
  async run({ file }, { ctx, signal }: CommandTools<Installation>) {
    const summary = await backUp(ctx, file, signal);
    return { text: `Backed up ${contents(summary)} to ${file}.`, json: summary };
  },
});

export const backupCommand: OperatorCommand = { ...backup, readsAnyRelease: true };

export const restoreCommand = defineCommand({
  name: 'restore',
  description: 'load a backup into an empty installation',
  declare: (command) =>
    command
      .argument('<file>', 'an archive written by backup', callerPath)
      .option('--resume-sharing', 'for a planned move: keep sessions, invites and sharing working'),
  mayCreate: true,
  input: input.extend({ resumeSharing: z.boolean().default(false) }),
  async run({ file, resumeSharing }, { ctx, signal }) {
    const result = await restore(ctx, file, { resumeSharing, signal });
    const lines = [
      `Restored ${contents(result)} as of ${result.createdAt}.`,
      resumeSharing
        ? 'Sessions, invites and sharing work as they did then.'
        : 'Everyone is signed out and unused invites have ended. ' +
          'What each candidate shared is paused until they resume it in the app.',
      ...result.leftOut.map((table) => `Left out ${table}, which is not a table of this service.`),
    ];
    return { text: lines.join('\n'), json: result };
  },
});
