import { coursesApi, credentialsApi } from '@hjs/domain/api/credentials';
import { route } from '../../http/route';
import { todayOf } from '../../today';
import type { Feature } from '../feature';
import { addCourse, coursesOf, deleteCourse, editCourse, presentCourse } from './courses';
import { credentialsOf, requireCredential } from './policy';
import { reminderMailWorker } from './reminders/mail';
import { dueReminders } from './reminders/send-due';
import { addCredential, deleteCredential, editCredential, presentCredential } from './service';

export const credentials: Feature = {
  routes: [
    route(credentialsApi.list, async ({ ctx, user }) => {
      const today = todayOf(ctx, user);
      const rows = await credentialsOf(ctx.db, user.id);
      return { items: rows.map((row) => presentCredential(row, today)) };
    }),
    route(credentialsApi.get, async ({ ctx, user, params }) =>
      presentCredential(await requireCredential(ctx.db, user.id, params.id), todayOf(ctx, user)),
    ),
    route(credentialsApi.create, async ({ ctx, user, body }) =>
      presentCredential(await addCredential(ctx, user, body), todayOf(ctx, user)),
    ),
    route(credentialsApi.update, async ({ ctx, user, params, body }) =>
      presentCredential(await editCredential(ctx, user, params.id, body), todayOf(ctx, user)),
    ),
    route(credentialsApi.remove, ({ ctx, user, params }) =>
      deleteCredential(ctx, user.id, params.id),
    ),

    route(coursesApi.list, async ({ ctx, user }) => ({
      items: (await coursesOf(ctx.db, user.id)).map(presentCourse),
    })),
    route(coursesApi.create, async ({ ctx, user, body }) =>
      presentCourse(await addCourse(ctx, user, body)),
    ),
    route(coursesApi.update, async ({ ctx, user, params, body }) =>
      presentCourse(await editCourse(ctx, user, params.id, body)),
    ),
    route(coursesApi.remove, ({ ctx, user, params }) => deleteCourse(ctx, user.id, params.id)),
  ],
  workers: [reminderMailWorker],
  dueWork: [dueReminders],
};
