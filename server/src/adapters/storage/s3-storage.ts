import { Readable } from 'node:stream';
import { AwsClient } from 'aws4fetch';
import { requireStorageKey, type Storage } from './storage';

/** Until the answer begins. Its body then flows as fast as the reader takes it. */
const ANSWER_TIMEOUT_MS = 60_000;

interface S3Settings {
  /** The bucket's address, with no slash at the end. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const errorCodeIn = async (answer: Response) =>
  /<Code>(\w+)<\/Code>/.exec(await answer.text())?.[1] ?? 'with no code';

const refusal = (status: number, code: string) =>
  new Error(`The file store at S3_URL answered ${status} ${code}.`);

/** One object per key in a private bucket of any S3-compatible store. */
export function createS3Storage({ url, ...credentials }: S3Settings): Storage {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 3 });

  /** Null when the key holds nothing. A missing bucket is also a 404, but is an error. */
  async function send(method: string, path: string, body?: Uint8Array) {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), ANSWER_TIMEOUT_MS);
    const answer = await client
      .fetch(`${url}/${path}`, { method, body, redirect: 'manual', signal: timeout.signal })
      .catch((cause: unknown) => {
        throw new Error('The file store at S3_URL did not answer.', { cause });
      })
      .finally(() => clearTimeout(timer));
    if (answer.ok) return answer;
    const code = await errorCodeIn(answer);
    if (code === 'NoSuchKey' && method !== 'PUT') return null;
    throw refusal(answer.status, code);
  }

  const sendForText = async (...request: Parameters<typeof send>) =>
    (await (await send(...request))?.text()) ?? '';

  return {
    async put(key, bytes) {
      await sendForText('PUT', requireStorageKey(key), bytes);
    },
    async get(key) {
      const answer = await send('GET', requireStorageKey(key));
      return answer && (answer.body ? Readable.fromWeb(answer.body) : Readable.from([]));
    },
    async delete(key) {
      await sendForText('DELETE', requireStorageKey(key));
    },
  };
}
