import { once } from 'node:events';
import { request } from 'node:http';
import { LIMITS } from '@hjs/domain/limits';
import { FILE_TOO_LARGE, FILE_TYPE_REFUSED } from '@hjs/domain/schemas/file';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';
import { pdfOf, upload, uploaded } from '../../testing/files';
import { startTestServer } from '../../testing/test-server';
import { safeFileName } from './service';

const server = await startTestServer();
afterAll(() => server.stop());
const user = await server.candidate();

const download = async (id) => (await user.get(`/files/${id}`).buffer().expect(200)).body;
const plain = (width, height, background = 'white') =>
  sharp({ create: { width, height, channels: 3, background } });

test('exactly 10 MB is accepted and comes back whole; one byte more is not', async () => {
  const content = pdfOf(10 * 1024 * 1024);
  const { id, bytes } = await uploaded(user, content);
  expect(bytes).toBe(content.length);
  expect(content.equals(await download(id))).toBe(true);
  const { body } = await upload(user, pdfOf(content.length + 1)).expect(413);
  expect(body.error.message).toBe(FILE_TOO_LARGE);
});

test.each([
  ['HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'.padEnd(100, '\0'))],
  ['HTML', Buffer.from('<!doctype html><script>alert(1)</script>')],
  ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
  ['a cut-off archive', Buffer.from('PK\x03\x04\x14\0')],
  ['nothing', Buffer.alloc(0)],
])('%s named .jpg gets 415', async (_, content) => {
  const { body } = await upload(user, content, 'card.jpg').expect(415);
  expect(body.error.message).toBe(FILE_TYPE_REFUSED);
});

test('a JPEG with a GPS position is stored without it, the right way up', async () => {
  // Black on the left of a picture that must be turned clockwise, so black ends on top.
  const photo = await plain(80, 40)
    .composite([{ input: await plain(40, 40, 'black').png().toBuffer(), left: 0, top: 0 }])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 48/1 16/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(await sharp(photo).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() });

  const stored = await download((await uploaded(user, photo, 'card.jpeg')).id);
  const { width, height, exif, xmp, orientation } = await sharp(stored).metadata();
  expect({ width, height, exif, xmp, orientation }).toEqual({ width: 40, height: 80 });
  const gray = await sharp(stored).grayscale().raw().toBuffer();
  expect(gray[40 * 10 + 20]).toBeLessThan(20);
  expect(gray[40 * 70 + 20]).toBeGreaterThan(235);
});

test('a PNG stays a PNG under a true name, and loses its metadata', async () => {
  const image = plain(20, 20).withExif({ IFD0: { Artist: 'Dana' } });
  const file = await uploaded(user, await image.png().toBuffer(), 'card.pdf');
  expect(file).toMatchObject({ name: 'card.png', mime: 'image/png' });
  expect((await download(file.id)).includes('Dana')).toBe(false);
});

test.each(['jpeg', 'png'] as const)('a damaged %s gets 415', async (format) => {
  const whole = await plain(600, 600).toFormat(format).toBuffer();
  for (const length of [60, Math.floor(whole.length / 2)]) {
    await upload(user, whole.subarray(0, length)).expect(415);
  }
});

test('an image of too many pixels is refused by its header', async () => {
  const photo = await plain(16, 16).jpeg().toBuffer();
  const frame = photo.indexOf(Buffer.from([0xff, 0xc0]));
  photo.writeUInt16BE(30_000, frame + 5);
  photo.writeUInt16BE(30_000, frame + 7);
  expect((await upload(user, photo).expect(413)).body.error.code).toBe('image_too_large');
});

test('only the owner reads or attaches a file', async () => {
  const { id } = await uploaded(user);
  const other = await server.candidate();
  for (const path of [`/files/${id}`, `/files/${id}/details`]) {
    await user.get(path).expect(200);
    await other.get(path).expect(404);
    await (await server.recruiter()).get(path).expect(404);
    await server.anonymous.get(path).expect(401);
  }
  const credential = { kind: 'license', name: 'RN', expiresOn: '2030-01-01', fileId: id };
  await other.post('/credentials', credential).expect(404);
});

test('a download has its true type, a safe name, and is neither sniffed nor stored', async () => {
  const { id, name } = await uploaded(user, pdfOf(), 'José "RN"; 看護.html');
  expect(name).toBe('José RN 看護.pdf');
  expect((await user.get(`/files/${id}`)).headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': expect.stringMatching(/^inline; .*UTF-8''Jos%C3%A9%20RN/),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test.each([
  [encodeURIComponent('José Reyes (RN) résumé.pdf'), 'José Reyes (RN) résumé.pdf'],
  ['100% final.pdf', '100 final.pdf'],
])('a name that arrives as %s is kept as %s', async (sent, name) => {
  expect(await uploaded(user, pdfOf(), sent)).toMatchObject({ name });
});

test.each(['\n', '\r\n\r\n', ' \0'])(
  'a PDF that starts with %j keeps its bytes and its name',
  async (blank) => {
    const content = Buffer.from(`${blank}%PDF-1.7\n%%EOF\n`);
    const { id, ...file } = await uploaded(user, content, 'Résumé O’Neil.pdf'.normalize('NFD'));
    expect(file).toMatchObject({ name: 'Résumé O’Neil.pdf', mime: 'application/pdf' });
    expect(await download(id)).toEqual(content);
  },
);

test('any name becomes one with no path, control character or false extension', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (given) => {
      const name = safeFileName(`../${given}`, 'application/pdf');
      expect(name).toMatch(/^[^./\\"\p{C}][^/\\"\p{C}]*\.pdf$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
  );
});

const FORM = 'multipart/form-data; boundary=x';
const part = (field) =>
  `--x\r\nContent-Disposition: form-data; name="${field}"; filename="a.pdf"\r\n\r\n%PDF-1.7\r\n`;

test.each([
  ['JSON', 'application/json', '{}'],
  ['no boundary', 'multipart/form-data', part('file')],
  ['no parts', FORM, '--x--\r\n'],
  ['no end', FORM, part('file')],
  ['a broken header', FORM, '--x\r\n broken\r\n\r\n\r\n--x--\r\n'],
  ['another field', FORM, `${part('photo')}--x--\r\n`],
  ['two files', FORM, `${part('file')}${part('file')}--x--\r\n`],
])('a form with %s gets 400', async (_, type, body) => {
  await user.post('/files').set('Content-Type', type).send(body).expect(400);
});

function startUpload({ token }, headers = {}) {
  const sending = request(`${server.url}/files`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': FORM, ...headers },
  });
  sending.on('error', () => undefined).write(part('file'));
  return sending;
}

test('a huge upload is refused before it has been sent', async () => {
  const sending = startUpload(user, { 'content-length': 2 ** 30 });
  expect((await once(sending, 'response'))[0].statusCode).toBe(413);
  sending.destroy();
});

test('uploads under way are capped; dropped ones store nothing and free their place', async () => {
  const sender = await server.candidate();
  const logError = vi.spyOn(server.ctx.log, 'error');
  const stalled = Array.from({ length: LIMITS.uploadsAtOnce + 1 }, () => startUpload(sender));
  const [refusal] = await Promise.any(stalled.map((sending) => once(sending, 'response')));
  expect(refusal.statusCode).toBe(429);
  await uploaded(user);

  for (const sending of stalled) sending.destroy();
  await expect.poll(async () => (await upload(sender, pdfOf())).status).toBe(201);
  expect(await server.ctx.db('files').where({ ownerId: sender.id })).toHaveLength(1);
  expect(logError).not.toHaveBeenCalled();
});

test('stored bytes are capped per user, also under parallel uploads', async () => {
  const owner = await server.candidate();
  const { id } = await uploaded(owner);
  const bytes = LIMITS.storedBytesPerUser - 2 * 200;
  await server.ctx.db('files').where({ id }).update({ bytes });
  const answers = await Promise.all([1, 2, 3, 4, 5].map(() => upload(owner, pdfOf(200))));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 201, 413, 413, 413]);
});

test('uploads wait their turn, two a user, while others are served', async () => {
  const senders = [await server.candidate(), await server.candidate()];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const put = vi.spyOn(server.ctx.storage, 'put').mockImplementation(() => held);
  const uploads = senders.flatMap((sender) => [1, 2, 3, 4, 5].map(() => uploaded(sender)));
  await expect.poll(() => put).toHaveBeenCalledTimes(4);
  await user.get('/feed').expect(200);
  expect(put).toHaveBeenCalledTimes(4);
  release();
  expect(await Promise.all(uploads)).toHaveLength(10);
  put.mockRestore();
});

test('images are decoded one at a time, whoever sends them', async () => {
  const photo = await plain(1500, 1500).png().toBuffer();
  const senders = [await server.candidate(), await server.candidate()];
  const { toBuffer } = sharp.prototype;
  let decoding = 0;
  const counts = [];
  const spy = vi.spyOn(sharp.prototype, 'toBuffer').mockImplementation(function () {
    counts.push(++decoding);
    return toBuffer.call(this).finally(() => decoding--);
  });
  await Promise.all([...senders, ...senders].map((sender) => uploaded(sender, photo)));
  spy.mockRestore();
  expect(counts).toEqual([1, 1, 1, 1]);
});
