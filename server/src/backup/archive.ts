import { createReadStream, createWriteStream } from 'node:fs';
import type { Readable, Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import { extract, pack } from 'tar-stream';

interface Entry {
  name: string;
  content: Buffer;
}

export type AddEntry = (name: string, content: Buffer | string) => Promise<void>;

/** Streams what `fill` adds into a new gzipped tar file that only its owner can read. */
export async function writeArchive(path: string, fill: (add: AddEntry) => Promise<void>) {
  const tar = pack();
  const written = pipeline(
    tar as unknown as Readable,
    createGzip({ level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 }),
    createWriteStream(path, { flags: 'wx', mode: 0o600, flush: true }),
  );
  const outcome = Promise.allSettled([written]);

  async function add(name: string, content: Buffer | string) {
    try {
      await new Promise<void>((resolve, reject) => {
        const done = (error?: Error | null) => (error ? reject(error) : resolve());
        tar.entry({ name, mode: 0o600 }, content, done).on('error', reject);
      });
    } catch (error) {
      // An entry only knows that the stream is gone; the pipeline knows why.
      await written;
      throw error;
    }
  }

  try {
    await fill(add);
  } catch (error) {
    tar.destroy();
    await outcome;
    throw error;
  }
  tar.finalize();
  await written;
}

/** Holds one entry at a time. It ends only once gzip's checksum of the whole file has matched. */
export async function* readArchive(path: string): AsyncGenerator<Entry> {
  const tar = extract();
  const read = pipeline(
    createReadStream(path),
    createGunzip({ chunkSize: 256 * 1024 }),
    tar as unknown as Writable,
  );
  const outcome = Promise.allSettled([read]);
  try {
    for await (const entry of tar) {
      yield { name: entry.header.name, content: await buffer(entry) };
    }
    await read;
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).syscall) throw cause;
    throw new Error(`${path} is cut off or damaged, or is not a backup.`, { cause });
  } finally {
    tar.destroy();
    await outcome;
  }
}
