import { Command } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { mailLogPath } from '../adapters/mail';
import { operatorCommands } from '../operator/commands/all';
import { holdsSampleData } from '../sample/load';
import { readSettings } from '../settings';
import { demo } from './demo';
import { environment } from './environment';
import { operate } from './operate';
import { serve } from './serve';

async function start() {
  const settings = readSettings(environment());
  const { dataDir, smtpUrl } = settings;
  if (holdsSampleData(dataDir)) {
    throw new Error(`${dataDir} holds the demo's sample data. Choose another DATA_DIR.`);
  }
  const notes = [`Data folder: ${dataDir}`];
  if (!smtpUrl)
    notes.push(`SMTP_URL is not set, so mail is shown here and in ${mailLogPath(dataDir)}`);
  await serve(settings, { notes });
}

/** Commander holds options by name and arguments by position; a command takes both by name. */
function inputOf(command: Command) {
  const args = command.registeredArguments.map((argument, position): [string, unknown] => [
    argument.name(),
    command.processedArgs[position],
  ]);
  return { ...command.opts(), ...Object.fromEntries(args) };
}

export function createProgram() {
  const program = new Command('healthcare-job-search')
    .description('The Healthcare Job Search server. Settings are environment variables.')
    .version(manifest.version);

  program
    .command('demo')
    .description('serve the app with sample data, in a folder of its own')
    .action(demo);
  program.command('start').description('run the service').action(start);

  for (const operatorCommand of operatorCommands) {
    const command = operatorCommand
      .declare(program.command(operatorCommand.name).description(operatorCommand.description))
      .option('--json', 'print only the result, as JSON');
    command.action(() => {
      const { json, ...input } = inputOf(command);
      return operate(operatorCommand, input, { json: json === true });
    });
  }
  return program;
}
