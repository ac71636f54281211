import { errorLine } from '../operator/error-line';
import { createProgram } from './program';

try {
  await createProgram().parseAsync();
} catch (error) {
  console.error(`error: ${errorLine(error)}`);
  // Whatever a failed start left open must not keep the process alive.
  process.exit(1);
}
