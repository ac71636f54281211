import { Router } from 'express';
import type { Context } from '../../context';
import { sendPage, UNLISTED_HEADERS } from '../../http/page';
import { todayOf } from '../../today';
import { sendFile } from '../files/send-file';
import { findShared, type Shared } from './policy';
import { credentialsPage, INACTIVE_PAGE } from './views';

const filesOf = ({ db }: Context, { credentials }: Shared) =>
  db('files').whereIn(
    'id',
    credentials.flatMap(({ fileId }) => fileId ?? []),
  );

async function pageOf(ctx: Context, shared: Shared) {
  const { link, credentials } = shared;
  const holder = await ctx.db('profiles').where({ userId: link.userId }).first('displayName');
  const files = await filesOf(ctx, shared);
  const withFiles = credentials.map((credential) => {
    const file = files.find(({ id }) => id === credential.fileId);
    const shown = file && { url: `/s/${link.token}/files/${file.id}`, mime: file.mime };
    return { ...credential, file: shown ?? null };
  });
  return credentialsPage(holder?.displayName, withFiles, todayOf(ctx, shared));
}

/** Both routes read the link anew each time, so a revoke holds from the next request on. */
export const sharePages = (ctx: Context) =>
  Router()
    .get('/s/:token', async (req, res) => {
      const shared = await findShared(ctx, req.params.token);
      if (!shared) {
        sendPage(res.status(404), INACTIVE_PAGE);
        return;
      }
      if (req.method === 'GET' && !ctx.disk.isLow()) {
        await ctx.db('shareLinks').where({ id: shared.link.id }).increment('viewCount');
      }
      sendPage(res, await pageOf(ctx, shared));
    })
    .get('/s/:token/files/:fileId', async (req, res) => {
      const shared = await findShared(ctx, req.params.token);
      const files = shared ? await filesOf(ctx, shared) : [];
      const file = files.find(({ id }) => id === req.params.fileId);
      if (file) await sendFile(ctx, res.set(UNLISTED_HEADERS), file);
      else sendPage(res.status(404), INACTIVE_PAGE);
    });
