import { newRecruiter } from '@hjs/domain/schemas/user';
import { addRecruiter } from '../../features/auth/recruiters';
import { defineCommand } from '../command';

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
