import type { OperatorCommand } from './command';
import { addRecruiterCommand } from './commands/add-recruiter';

export const operatorCommands: OperatorCommand[] = [addRecruiterCommand];
