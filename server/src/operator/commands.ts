import type { OperatorCommand } from './command';
import { addRecruiterCommand } from './commands/add-recruiter';
import { importJobsCommand } from './commands/import-jobs';

export const operatorCommands: OperatorCommand[] = [addRecruiterCommand, importJobsCommand];
