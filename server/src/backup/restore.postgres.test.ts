import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { contentsOf, scratchArchive, scratchServer } from '../testing/backups';
import { fillEveryTable, STORY } from '../testing/every-table';
import { backUp } from './back-up';
import { restore } from './restore';

test('a role that only owns its database can restore and back up', async () => {
  const [source, path] = [await scratchServer({ now: STORY.begins }), await scratchArchive()];
  await fillEveryTable(source);
  await backUp(source.ctx, path);

  const name = `owner_${randomBytes(8).toString('hex')}`;
  await source.ctx.db.raw(`create role ${name} login password '${name}'`);
  await source.ctx.db.raw(`create database ${name} owner ${name}`);
  const url = Object.assign(new URL(source.ctx.settings.databaseUrl), {
    username: name,
    password: name,
    pathname: name,
  });
  const { ctx } = await scratchServer({ env: { DATABASE_URL: url.href } });
  const { records } = await restore(ctx, path, { resumeSharing: true });
  expect(await contentsOf(ctx)).toEqual(await contentsOf(source.ctx));
  expect(await backUp(ctx, path)).toMatchObject({ records });
});
