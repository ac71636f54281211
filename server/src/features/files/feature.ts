import { filesApi } from '@hjs/domain/api/files';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { fileCleanUp } from './clean-up';
import { requireReadableFile, type FileGrant } from './policy';
import { presentFile } from './presenter';
import { receiveUpload, statedBytes } from './receive-upload';
import { sendFile } from './send-file';
import { storeFile } from './service';
import { inUploadSlot } from './upload-slots';

/** `isGranted` is the one way in which a signed-in user may read a file that is not their own. */
export const files = (isGranted: FileGrant): Feature => ({
  routes: [
    route(filesApi.upload, ({ ctx, user, req, res }) =>
      inUploadSlot(ctx, { userId: user.id, bytes: statedBytes(req) }, async () =>
        presentFile(await storeFile(ctx, user.id, await receiveUpload(req, res))),
      ),
    ),
    route(filesApi.download, async ({ ctx, user, params, res }) =>
      sendFile(ctx, res, await requireReadableFile(ctx.db, user, params.id, isGranted)),
    ),
    route(filesApi.describe, async ({ ctx, user, params }) =>
      presentFile(await requireReadableFile(ctx.db, user, params.id, isGranted)),
    ),
  ],
  dueWork: [fileCleanUp],
});
