import { createHash } from 'node:crypto';
import type { Response } from 'express';
import { html, type Markup } from './html';
import { PAGE_STYLES } from './page-styles';

const PRODUCT = 'Healthcare Job Search';

/** For whatever a secret link leads to: keep it out of caches, search engines and referrers. */
export const UNLISTED_HEADERS = {
  'Cache-Control': 'no-store',
  'X-Robots-Tag': 'noindex, nofollow, noarchive',
  'Referrer-Policy': 'no-referrer',
};

const CONTENT_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(PAGE_STYLES).digest('base64')}'`,
  "img-src 'self' data:",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

export interface Page {
  /** Shown in tabs, history and link previews, so it names nobody. */
  title: string;
  heading: string;
  content: Markup;
}

/** A page for someone who may not have the app. It runs no script and loads from here alone. */
export function sendPage(res: Response, { title, heading, content }: Page) {
  const head = html`<meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="format-detection" content="telephone=no" />
    <link rel="icon" href="data:," />
    <title>${title} · ${PRODUCT}</title>`;
  const body = html`<header>
      <div>
        <p>${PRODUCT}</p>
        <h1>${heading}</h1>
      </div>
    </header>
    <main>${content}</main>`;
  res
    .set({ ...UNLISTED_HEADERS, 'Content-Security-Policy': CONTENT_POLICY })
    .type('html')
    .send(
      `<!doctype html><html lang="en-US"><head>${head.source}<style>${PAGE_STYLES}</style></head>` +
        `<body>${body.source}</body></html>`,
    );
}
