import { reminderMail } from '@hjs/domain/format/reminder';
import type { Worker } from '../../../scheduler/queue';
import { todayOf } from '../../../today';
import { findActiveUser } from '../../auth/users';
import { MAIL_QUEUE_OPTIONS, mailUser } from '../../notifications/mail';
import { latestReminders } from '../../notifications/sent-reminders';

/** Written when it is sent, so that an email held up for days still gives the true count. */
export const reminderMailWorker: Worker<{ userId: string; reminderIds: string[] }> = {
  queue: 'reminder-mail',
  ...MAIL_QUEUE_OPTIONS,
  async run(ctx, { userId, reminderIds }) {
    const user = await findActiveUser(ctx.db, userId);
    const latest = await latestReminders(ctx.db, [userId]);
    const credentials = reminderIds.flatMap((id) => latest.get(id) ?? []);
    if (!user || credentials.length === 0) return;
    const today = todayOf(ctx, user);
    const appUrl = `${ctx.settings.publicUrl}/app`;
    await mailUser(ctx, { userId, ...reminderMail(credentials, today, appUrl) });
  },
};
