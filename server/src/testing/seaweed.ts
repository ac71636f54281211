import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { freePort } from './free-port';

const START_TIMEOUT_MS = 150_000;
const SERVICES = ['master', 'volume', 'filer', 's3'];

async function distinctPorts(count: number) {
  const ports = new Set<number>();
  while (ports.size < count) ports.add(await freePort());
  return [...ports];
}

/** A throwaway S3-compatible store on loopback, from the SeaweedFS program `weed` on PATH. */
export async function startSeaweed() {
  const folder = await mkdtemp(join(tmpdir(), 'hjs-s3-'));
  const keys = { accessKeyId: 'tests', secretAccessKey: randomBytes(20).toString('hex') };
  const credentials = [{ accessKey: keys.accessKeyId, secretKey: keys.secretAccessKey }];
  const identity = { name: 'tests', credentials, actions: ['Admin', 'Read', 'Write', 'List'] };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const portFlags = SERVICES.flatMap((name) => [`-${name}.port`, `-${name}.port.grpc`]);
  const ports = await distinctPorts(portFlags.length);
  const endpoint = `http://127.0.0.1:${ports[portFlags.indexOf('-s3.port')]}`;
  const flags = [
    ...portFlags.map((flag, at) => `${flag}=${ports[at]}`),
    ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.peers=none', '-master.telemetry=false'],
    ...['-master.volumeSizeLimitMB=64', '-volume.max=200', `-dir=${folder}`],
    ...['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0'],
    ...['filer', 's3'].map((name) => `-${name}.localSocket=${join(folder, `${name}.sock`)}`),
  ];
  const child = spawn('weed', ['server', ...flags], {
    cwd: folder,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let log = '';
  child.stderr.on('data', (text: Buffer) => (log = (log + text.toString()).slice(-4000)));
  const closed = new Promise((resolve) => child.once('close', resolve));
  const stop = async () => {
    child.kill('SIGKILL');
    await closed;
    await rm(folder, { recursive: true, force: true });
  };

  const client = new AwsClient({ ...keys, service: 's3', region: 'us-east-1', retries: 0 });
  const put = async (url: string, body?: string) =>
    (await client.fetch(url, { method: 'PUT', body }).catch(() => null))?.ok;

  /** Gives the settings of a new bucket, once it takes objects. */
  async function createBucket() {
    const giveUpAt = performance.now() + START_TIMEOUT_MS;
    const url = `${endpoint}/bucket-${randomBytes(4).toString('hex')}`;
    for (const step of [() => put(url), () => put(`${url}/ready.txt`, 'ready')]) {
      while (!(await step())) {
        if (child.exitCode !== null || performance.now() > giveUpAt) {
          throw new Error(`SeaweedFS did not start. ${log}`);
        }
        await sleep(200);
      }
    }
    await client.fetch(`${url}/ready.txt`, { method: 'DELETE' });
    return {
      S3_URL: url,
      S3_ACCESS_KEY_ID: keys.accessKeyId,
      S3_SECRET_ACCESS_KEY: keys.secretAccessKey,
    };
  }

  try {
    await once(child, 'spawn');
  } catch (cause) {
    await rm(folder, { recursive: true });
    throw new Error('SeaweedFS was not found. Put its `weed` program on PATH.', { cause });
  }
  return { createBucket, stop };
}
