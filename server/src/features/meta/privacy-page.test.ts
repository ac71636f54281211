import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/test-server';

const env = { OPERATOR_CONTACT: 'Harbor & Co <privacy@example.org>' };
const server = await startTestServer({ env });
afterAll(() => server.stop());

test("anyone can read the privacy page, which gives the operator's contact as text", async () => {
  const { text, type } = await server.anonymous.get('/privacy').expect(200);
  expect(type).toBe('text/html');
  for (const heading of ['What is stored', 'Who sees it', 'How to delete it']) {
    expect(text).toContain(`<h2>${heading}</h2>`);
  }
  expect(text).toContain('Harbor &amp; Co &lt;privacy@example.org&gt;');
});

test('without the setting, the page says that there is no contact', async () => {
  env.OPERATOR_CONTACT = '';
  await server.restart();
  expect((await server.anonymous.get('/privacy')).text).toContain('has not given a contact');
});
