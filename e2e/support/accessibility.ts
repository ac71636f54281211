import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function seriousFindings(page: Page) {
  // The app has no frames, for which the usual mode loads axe again in a second page.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
    );
}

/** axe finds nothing serious or critical. It looks again while a screen is still fading in. */
export async function expectAccessible(page: Page) {
  await expect.poll(() => seriousFindings(page), 'serious accessibility findings').toEqual([]);
}
