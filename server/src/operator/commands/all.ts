import type { OperatorCommand } from '../command';
import { backupCommand, restoreCommand } from './backup';
import { importJobsCommand } from './import-jobs';
import {
  addRecruiterCommand,
  listRecruitersCommand,
  listReportsCommand,
  reinstateRecruiterCommand,
  suspendRecruiterCommand,
} from './recruiters';

export const operatorCommands: OperatorCommand[] = [
  addRecruiterCommand,
  listRecruitersCommand,
  listReportsCommand,
  suspendRecruiterCommand,
  reinstateRecruiterCommand,
  importJobsCommand,
  backupCommand,
  restoreCommand,
];
