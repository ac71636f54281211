import type { Mail } from '../../adapters/mail';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { Worker } from '../../scheduler/queue';
import { findActiveUser } from '../auth/users';
import { readSettings } from './settings';

interface UserMail extends Omit<Mail, 'to'> {
  userId: string;
}

/** Sends at once, unless the account is deleted or its owner has turned email off. */
export async function mailUser(ctx: Context, { userId, subject, text }: UserMail) {
  const user = await findActiveUser(ctx.db, userId);
  if (!user || !(await readSettings(ctx.db, userId)).email) return;
  const footer = 'You can turn these emails off in the app, under Profile, then Notifications.';
  await ctx.mailer.send({ to: user.email, subject, text: `${text}\n\n${footer}` });
}

export const mailWorker: Worker<UserMail> = { queue: 'user-mail', run: mailUser, concurrency: 4 };

/** `mailUser` once `trx` has committed, tried again until the mail server takes it. */
export const queueMail = (ctx: Context, trx: Db, mail: UserMail | UserMail[]) =>
  ctx.queue.send(trx, mailWorker, mail);
