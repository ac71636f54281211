import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import type { Application } from '@hjs/domain/schemas/application';
import type { Message } from '@hjs/domain/schemas/conversation';
import type { Credential } from '@hjs/domain/schemas/credential';
import type { List } from '@hjs/domain/schemas/fields';
import { applyTo, giveCredential } from './applying';
import { connectChat, introduce, type ChatSocket } from './chat-socket';
import { createClient, type Client } from './client';
import { pdfOf, uploaded } from './files';
import { signInByCode } from './mail-log';
import { ICU_NURSE } from './samples';
import { uniqueEmail, type TestUser } from './test-server';

const WRITERS = 3;
/** Then a new candidate takes over, so that no limit per user is reached. */
const ROUNDS_PER_CANDIDATE = 15;
const OUTSIDE = { externalTitle: 'RN', externalEmployer: 'Summit', appliedAt: '2024-05-01' };

type Check = (user: Client) => Promise<void>;

interface Target {
  url: string;
  /** Where that server's sign-in codes arrive. */
  dataDir: string;
}

export async function signInTo({ url, dataDir }: Target, email: string): Promise<TestUser> {
  const { token, user } = await signInByCode(url, dataDir, email);
  return { ...createClient(() => url, token), id: user.id, email, token };
}

export const via = (url: string, user: TestUser) => ({
  ...user,
  ...createClient(() => url, user.token),
});

const read = async <Body>(user: Client, path: string) =>
  (await user.get(path).expect(200)).body as Body;

/** Candidates who upload, add credentials, apply and chat, with a record of what was acknowledged. */
export function createWriteLoad(recruiter: TestUser, jobId: string) {
  const acknowledged: { user: TestUser; check: Check }[] = [];

  async function writeRound(user: TestUser, chat: ChatSocket, talkId: string, isFirst: boolean) {
    const expectLater = (check: Check) => acknowledged.push({ user, check });

    const content = Buffer.concat([pdfOf(), randomBytes(20_000)]);
    const { id: fileId } = await uploaded(user, content);
    expectLater(async (owner) => assert.deepEqual(await read(owner, `/files/${fileId}`), content));

    const credentialId = await giveCredential(user, { fileId });
    expectLater(async (owner) => {
      assert.equal((await read<Credential>(owner, `/credentials/${credentialId}`)).fileId, fileId);
    });

    const { id } = isFirst
      ? await applyTo(user, jobId, { sharedCredentialIds: [credentialId] })
      : ((await user.post('/applications/external', OUTSIDE).expect(201)).body as Application);
    expectLater(async (owner) => void (await read(owner, `/applications/${id}`)));

    const text = `About ${id}`;
    await chat.say(talkId, text);
    expectLater(async (owner) => {
      const { items } = await read<List<Message>>(owner, `/conversations/${talkId}/messages`);
      assert.equal(items.filter((message) => message.text === text).length, 1);
    });
  }

  async function write(target: Target, isOver: () => boolean) {
    while (!isOver()) {
      const user = await signInTo(target, uniqueEmail('writer'));
      await user.put('/profile', ICU_NURSE).expect(200);
      const talkId = await introduce(via(target.url, recruiter), user);
      const chat = await connectChat(target.url, user);
      // A refused message gets no ack, so closing is what ends the wait for one.
      chat.socket.on('message', () => chat.all('error').length > 0 && chat.socket.close());
      try {
        for (let round = 0; round < ROUNDS_PER_CANDIDATE && !isOver(); round++) {
          await writeRound(user, chat, talkId, round === 0);
        }
      } finally {
        chat.socket.terminate();
      }
    }
  }

  return {
    count: () => acknowledged.length,

    /** Each writer goes on until its first failure. `stop` resolves with those failures' messages. */
    start(target: Target) {
      let isOver = false;
      const writers = Promise.allSettled(
        Array.from({ length: WRITERS }, () => write(target, () => isOver)),
      );
      return {
        async stop() {
          isOver = true;
          return (await writers).flatMap((one) =>
            one.status === 'rejected' ? String(one.reason) : [],
          );
        },
      };
    },

    /** Reads the first `count` acknowledged writes back, and throws if one is missing or differs. */
    async verify(url: string, count = acknowledged.length) {
      for (const { user, check } of acknowledged.slice(0, count)) await check(via(url, user));
    },
  };
}
