import { APP_URL_SCHEME, type Brand } from '@clubroom/domain';
import type { FunctionsConfig } from '../core/FunctionsContext';
import { html, type Html } from './html';
import { renderPageStyles } from './pageStyles';
import { renderStoreLinks } from './storeLinks';

export interface Page {
  title: string;
  body: Html;
  /** The Open Graph description that link previews show. */
  description?: string;
  url?: string;
  /** True if `body` shows the store links, which otherwise follow it. */
  hasStoreLinks?: boolean;
}

/** No script runs, and nothing is cached, so that turning a preview off takes effect at once. */
export const PAGE_HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; form-action 'self'; frame-ancestors 'none'",
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

/** Returns the complete document for `page`. Send it with `PAGE_HEADERS`. */
export function renderPage(
  config: FunctionsConfig,
  { name, color, logoPath }: Brand,
  page: Page,
): string {
  const { supportEmail } = config;
  const storeSection = html`<aside>Don’t have the app yet? ${renderStoreLinks(config)}</aside>`;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title}</title>
        <link rel="icon" href="data:," />
        <meta property="og:type" content="website" />
        <meta property="og:site_name" content="${name}" />
        <meta property="og:title" content="${page.title}" />
        ${page.description ? html`<meta property="og:description" content="${page.description}" />` : null}
        ${page.url ? html`<meta property="og:url" content="${page.url}" />` : null}
        ${renderPageStyles(color)}
      </head>
      <body>
        <header>
          ${logoPath && html`<img src="${logoPath}" alt="" />`} <strong>${name}</strong> Clubroom,
          the app for members
        </header>
        <main>${page.body}</main>
        ${!page.hasStoreLinks && storeSection}
        <footer>Questions? Write to <a href="mailto:${supportEmail}">${supportEmail}</a>.</footer>
      </body>
    </html>`.markup;
}

/** Returns the button that opens `path` in the app. */
export function renderOpenButton(path: string): Html {
  return html`<a class="button" href="${APP_URL_SCHEME}:/${path}">Open in Clubroom</a>`;
}
