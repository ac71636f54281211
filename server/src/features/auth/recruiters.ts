import { newRecruiter, type NewRecruiter } from '@hjs/domain/schemas/user';
import type { Context } from '../../context';
import { ApiError, parseInput } from '../../http/api-error';
import { findOrCreateUser } from './users';

/** Creates a recruiter, or updates the name and organization of one who exists. */
export async function addRecruiter(ctx: Context, input: NewRecruiter) {
  const { email, ...names } = parseInput(newRecruiter, input);
  const user = await findOrCreateUser(ctx, ctx.db, { email, role: 'recruiter', ...names });
  if (user.role !== 'recruiter') {
    const message = `${email} belongs to a candidate. Use another address for the recruiter.`;
    throw new ApiError(409, 'email_taken', message);
  }
  const [saved = user] = await ctx.db('users').where({ id: user.id }).update(names, '*');
  return saved;
}
