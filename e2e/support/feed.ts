import type { Page } from '@playwright/test';

export const cards = (page: Page) => page.getByRole('button', { name: /Match score/ });

export const card = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title}\\. `) });
