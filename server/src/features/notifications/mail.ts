import { MailRejected, type Mail } from '../../adapters/mail';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { describeError } from '../../log';
import type { Worker } from '../../scheduler/queue';
import { findActiveUser } from '../auth/users';
import { readSettings } from './settings';
import { unsubscribeUrlOf } from './unsubscribe';

export interface UserMail extends Pick<Mail, 'subject' | 'text'> {
  userId: string;
  /** Holds the id of whoever else it is about, so that their purge finds it in the queue. */
  key?: string;
}

const SEND_WITHIN_MS = 50_000;

/** For a worker that calls `mailUser`. Mail servers commonly allow a client 50 connections. */
export const MAIL_QUEUE_OPTIONS = { concurrency: 40, expireInSeconds: 60 };

/**
 * Sends at once, with the way to unsubscribe, unless the account is deleted or its owner has turned
 * email off. It throws only when another try could succeed.
 */
export async function mailUser(ctx: Context, { userId, subject, text }: UserMail) {
  const user = await findActiveUser(ctx.db, userId);
  if (!user || !(await readSettings(ctx.db, userId)).email) return;
  const unsubscribeUrl = await unsubscribeUrlOf(ctx, userId);
  const footer = `To stop these emails, open ${unsubscribeUrl}`;
  try {
    const mail = { to: user.email, subject, text: `${text}\n\n${footer}`, unsubscribeUrl };
    await ctx.mailer.send(mail, SEND_WITHIN_MS);
  } catch (error) {
    if (!(error instanceof MailRejected)) throw error;
    ctx.log.warn('An email was rejected, and will not be tried again', describeError(error));
  }
}

export const mailWorker: Worker<UserMail> = {
  queue: 'user-mail',
  run: mailUser,
  ...MAIL_QUEUE_OPTIONS,
};

/** `mailUser` once `trx` has committed, tried again until the mail server takes or rejects it. */
export const queueMail = (ctx: Context, trx: Db, mail: UserMail | UserMail[]) =>
  ctx.queue.send(trx, mailWorker, mail);
