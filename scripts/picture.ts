import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { chromiumLaunchOptions } from '../e2e/support/chromium';
import { SAMPLE_CANDIDATE } from '../server/src/sample/accounts';
import { lastCodeIn } from '../server/src/testing/mail-log';
import { startServerProcess } from '../server/src/testing/server-process';

const OUTPUT = 'docs/screens.png';
const PHONE = { width: 390, height: 844 };
const SCALE = 1.5;
const [WIDTH, HEIGHT, GAP, CORNER] = [PHONE.width * SCALE, PHONE.height * SCALE, 30, 42];

async function signIn(page: Page, dataDir: string) {
  const { email } = SAMPLE_CANDIDATE;
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const code = page.getByRole('textbox', { name: 'Six-digit code' });
  await code.waitFor();
  await code.fill(lastCodeIn(dataDir, email));
  await code.press('Enter');
}

/** Waits for the text, and then for two pictures in a row that are the same. */
async function capture(page: Page, text: string | RegExp) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  for (let last: Buffer = Buffer.alloc(0); ;) {
    await page.waitForTimeout(500);
    const shot = await page.screenshot({ style: '* { outline: none !important }' });
    if (shot.equals(last)) return shot;
    last = shot;
  }
}

async function tour(page: Page) {
  await page.getByText(/ACLS expires/).waitFor();
  const feed = await capture(page, 'matches');
  await page
    .getByRole('button', { name: /Match score/ })
    .nth(1)
    .click();
  const job = await capture(page, 'Why this matches');
  await page.getByRole('button', { name: /^Apply to/ }).click();
  const apply = await capture(page, 'Send application');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: /Credentials/ }).click();
  const wallet = await capture(page, 'Next 12 months');
  await page.getByRole('button', { name: /^RN license/ }).click();
  return [feed, job, apply, wallet, await capture(page, 'Log a course')];
}

async function compose(shots: Buffer[]) {
  const corners = Buffer.from(
    `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="${CORNER}"/></svg>`,
  );
  const phones = await Promise.all(
    shots.map(async (shot, index) => ({
      input: await sharp(shot)
        .composite([{ input: corners, blend: 'dest-in' }])
        .toBuffer(),
      left: GAP + index * (WIDTH + GAP),
      top: GAP,
    })),
  );
  const size = { width: GAP + shots.length * (WIDTH + GAP), height: HEIGHT + 2 * GAP };
  return sharp({ create: { ...size, channels: 3, background: '#C2DEFF' } })
    .composite(phones)
    .png({ palette: true, dither: 0.5, effort: 10 })
    .toFile(OUTPUT);
}

const folder = await mkdtemp(join(tmpdir(), 'picture-'));
const demo = await startServerProcess({ command: 'demo', env: { DATA_DIR: folder } });
try {
  const browser = await chromium.launch(chromiumLaunchOptions());
  try {
    const page = await browser.newPage({
      viewport: PHONE,
      deviceScaleFactor: SCALE,
      timezoneId: SAMPLE_CANDIDATE.timeZone,
      permissions: ['notifications'],
    });
    await page.goto(`${demo.url}/app/`);
    await signIn(page, join(folder, 'demo-data'));
    const { size } = await compose(await tour(page));
    console.log(`Wrote ${OUTPUT} (${Math.round(size / 1024)} KB)`);
  } finally {
    await browser.close();
  }
} finally {
  await demo.stop();
  await rm(folder, { recursive: true });
}
