// A program for crash tests. It holds one piece of queued work open, writes rows without end, and
// prints each row's number once the database has acknowledged it.
import winston from 'winston';
import type { Context } from '../context';
import { openDatabase } from '../db/database';
import { createQueue, type Worker } from '../scheduler/queue';

const [dataDir = '', firstRow] = process.argv.slice(2);
const log = winston.createLogger({ silent: true });
const database = await openDatabase({ dataDir, log });
await database.knex.raw('CREATE TABLE IF NOT EXISTS written (n int PRIMARY KEY, filler text)');

await new Promise<void>((claimed, failed) => {
  const run = () => new Promise<void>(() => claimed());
  const held: Worker<object> = { queue: 'held', run };
  createQueue(database, [held], log)
    .then(async (queue) => {
      await queue.send(database.knex, held, { firstRow });
      await queue.start({ clock: {}, disk: { isLow: () => false } } as Context);
    })
    .catch(failed);
});

for (let n = Number(firstRow); ; n++) {
  await database.knex.transaction((trx) => trx('written').insert({ n, filler: 'x'.repeat(500) }));
  console.log(n);
  if (n % 40 === 0) await database.maintain();
}
