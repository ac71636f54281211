import type { OperatorCommand } from '../command';
import { addRecruiterCommand } from './add-recruiter';
import { backupCommand, restoreCommand } from './backup';
import { importJobsCommand } from './import-jobs';

export const operatorCommands: OperatorCommand[] = [
  addRecruiterCommand,
  importJobsCommand,
  backupCommand,
  restoreCommand,
];
