import { expect, test } from '@playwright/test';
import { cutOff } from './cut-off';

const LONG = 'Saint Bartholomew Regional Medical Center of the Northern Valley';
const ONE_LINE = 'white-space: nowrap; overflow: hidden; text-overflow: ellipsis';

test('the cut-off check finds what a user cannot read or reach, and nothing else', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.setContent(`
    <p>wrapped ${LONG}</p>
    <div style="overflow: auto hidden; white-space: nowrap">chips ${LONG}</div>
    <div style="overflow: hidden auto; height: 20px">list ${LONG} ${LONG}</div>
    <div aria-hidden="true" style="${ONE_LINE}">covered ${LONG}</div>
    <div style="${ONE_LINE}">preview ${LONG}</div>

    <div style="${ONE_LINE}">shortened ${LONG}</div>
    <div style="overflow: hidden; height: 20px">clipped ${LONG} ${LONG}</div>
    <p style="white-space: nowrap">overflowing ${LONG}</p>
    <button aria-label="button" style="margin-left: 300px; width: 44px; height: 44px"></button>
  `);

  const found = await cutOff(page, { mayTruncate: /^preview/ });

  expect(found.map((text) => text.split(' ')[0])).toEqual([
    'shortened',
    'clipped',
    'overflowing',
    'button',
  ]);
});
