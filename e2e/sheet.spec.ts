import { openApplySheet } from './support/applying';
import { expect, test } from './support/fixtures';

test('a sheet whose content grows and shrinks again at once still rests on the bottom edge', async ({
  page,
  server,
  openAs,
}) => {
  await server.postJob(await server.recruiter());
  await page.clock.install();
  await openAs(page, await server.candidate(), '/feed');
  await openApplySheet(page);
  const send = page.getByRole('button', { name: 'Send application' });
  await send.click({ trial: true });
  await page.clock.runFor(1000);
  const content = page
    .getByRole('dialog')
    .locator('[tabindex="0"]')
    .filter({ hasText: 'What is sent' })
    .first()
    .locator('> div');
  const resting = await send.boundingBox();

  const box = await content.boundingBox();

  /** Resolves once the page has measured the new size and drawn again. */
  async function resize(minHeight: string) {
    await content.evaluate(async (element, value) => {
      element.style.minHeight = value;
      await new Promise((resolve) => new ResizeObserver(resolve).observe(element));
    }, minHeight);
    await page.clock.runFor(1);
    await page.waitForTimeout(100);
  }
  const taller = `${(box?.height ?? 0) + 120}px`;

  // The clock moves only when told to, so one of these falls into the slide's first frame.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  for (const ms of [0, 8, 16, 24, 32, 48, 1000]) {
    await resize(taller);
    await page.clock.runFor(ms);
    if (ms === 1000) expect((await content.boundingBox())?.y).toBe((box?.y ?? 0) - 120);
    await resize('');
    await page.clock.runFor(1000);
    expect(await send.boundingBox(), `after ${ms} ms`).toEqual(resting);
  }
});
