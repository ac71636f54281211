import type { Page } from '@playwright/test';

type Recording = typeof globalThis & { raised: Notification[] };

/** Records the browser's real notifications. Call it before the page opens. */
export async function watchNotifications(page: Page) {
  await page.addInitScript(() => {
    const raised: Notification[] = [];
    globalThis.Notification = new Proxy(Notification, {
      construct(Real, given: ConstructorParameters<typeof Notification>) {
        const notification = new Real(...given);
        raised.push(notification);
        return notification;
      },
    });
    Object.assign(globalThis, { raised });
  });
  return {
    allow: () => page.context().grantPermissions(['notifications']),
    /** Granting a list refuses all that is not on it. */
    deny: () => page.context().grantPermissions([]),
    /** Those raised since the page last loaded. */
    titles: () => page.evaluate(() => (globalThis as Recording).raised.map(({ title }) => title)),
    clickLatest: () =>
      page.evaluate(() =>
        (globalThis as Recording).raised.at(-1)?.dispatchEvent(new Event('click')),
      ),
  };
}
