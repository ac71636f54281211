import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { seededRandom } from '../sample/seeded-random';
import { embeddedSettings } from '../testing/backups';
import { ICU_JOB } from '../testing/samples';
import { runCli, startServerProcess } from '../testing/server-process';
import { createWriteLoad, signInTo } from '../testing/write-load';

const CRASHES = 30;
const HUNG_AFTER_MS = 20 * 60_000;

test(
  'thirty kill -9s under a write load lose nothing that was acknowledged',
  { timeout: HUNG_AFTER_MS },
  async () => {
    const env = await embeddedSettings();
    let server = await startServerProcess({ env });
    onTestFinished(async () => void (await server.stop()));
    const target = () => ({ url: server.url, dataDir: env.DATA_DIR });
    await runCli(['add-recruiter', '--email', 'pat@example.com', '--name', 'Pat'], { env });
    const recruiter = await signInTo(target(), 'pat@example.com');
    const { body: job } = await recruiter.post('/jobs', ICU_JOB).expect(201);
    const load = createWriteLoad(recruiter, job.id);
    const random = seededRandom(CRASHES);

    for (let crash = 0; crash < CRASHES; crash++) {
      const goal = load.count() + random.pick([1, 8, 20, 40]);
      const writers = load.start(target());
      await expect.poll(load.count, { interval: 5 }).toBeGreaterThanOrEqual(goal);
      await sleep(random.pick([0, 3, 7, 15, 31]));
      const { stdout, stderr } = await server.stop('SIGKILL');

      for (const failure of await writers.stop()) {
        expect(failure).toMatch(/ECONNRE|EPIPE|socket hang up|aborted|Closed with no/i);
      }
      expect(stdout + stderr).not.toMatch(/"level":"error"/);
      server = await startServerProcess({ env });
    }
    await load.verify(server.url);
    console.info(`${load.count()} acknowledged writes survived ${CRASHES} crashes.`);
  },
);
