import type { OperatorCommand } from './command';
import { addRecruiterCommand } from './commands/add-recruiter';
import { backupCommand, restoreCommand } from './commands/backup';
import { importJobsCommand } from './commands/import-jobs';

export const operatorCommands: OperatorCommand[] = [
  addRecruiterCommand,
  importJobsCommand,
  backupCommand,
  restoreCommand,
];
