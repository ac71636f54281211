import type { OperatorCommand } from '../command';
import { addRecruiterCommand } from './add-recruiter';
import { backupCommand, restoreCommand } from './backup';
import { importJobsCommand } from './import-jobs';
import {
  listRecruitersCommand,
  listReportsCommand,
  reinstateRecruiterCommand,
  suspendRecruiterCommand,
} from './oversight';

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
