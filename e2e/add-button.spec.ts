import { expect, test } from './support/fixtures';
import { button, review } from './support/screens';

test('the + covers no card, wherever the list is scrolled', async ({ page, server, openAs }) => {
  const nurse = await server.candidate();
  for (const name of ['BLS', 'ACLS', 'PALS', 'NIHSS', 'TNCC', 'CCRN', 'NRP', 'CEN']) {
    await nurse
      .post('/credentials', { kind: 'certification', name, expiresOn: '2150-01-31' })
      .expect(201);
  }
  await openAs(page, nurse, '/credentials');
  const badge = page.getByText('Valid', { exact: true }).first();
  await badge.waitFor();
  const listBottom = await badge.evaluate((node) => {
    while (getComputedStyle(node).overflowY !== 'auto') node = node.parentElement;
    return node.getBoundingClientRect().bottom;
  });
  expect((await button(page, 'Add credential').boundingBox()).y).toBeGreaterThanOrEqual(listBottom);
  await review(page, 'add-button');
});
