import type { Brand } from '@clubroom/domain';
import type { Request } from 'firebase-functions/https';
import type { FunctionsContext } from '../core/FunctionsContext';
import { confirmNoticeHandler } from '../notices/confirmNoticePage';
import { html } from '../sharing/html';
import type { Page } from '../sharing/renderPage';
import { verifyMailLink, type MailLink } from './mailLinks';
import { unsubscribeHandler } from './unsubscribe';

export interface MailLinkInput extends MailLink {
  context: FunctionsContext;
  brand: Brand;
}

/** Either function returns null if the link no longer applies. */
export interface MailLinkHandler {
  /** Must not write, because mail scanners fetch links. Its form posts to the same URL. */
  createConfirmationPage: (input: MailLinkInput) => Page | null | Promise<Page | null>;
  /** Must be idempotent. Returns the result page. */
  performAction: (input: MailLinkInput) => Promise<Page | null>;
}

const mailLinkHandlers: Record<MailLink['purpose'], MailLinkHandler> = {
  unsubscribe: unsubscribeHandler,
  'confirm-notice': confirmNoticeHandler,
};

const INVALID_LINK_PAGE: Page = {
  title: 'This link no longer works',
  body: html`<h1>This link no longer works</h1>
    <p class="secondary">
      Nothing was changed. Use the link in a newer e-mail, open the app, or write to us.
    </p>`,
};

export async function serveMailLink(
  context: FunctionsContext,
  brand: Brand,
  { path, method }: Pick<Request, 'path' | 'method'>,
): Promise<{ status: number; page: Page }> {
  const link = await verifyMailLink(context.firestore, path);
  const step = method === 'POST' ? 'performAction' : 'createConfirmationPage';
  const page = link && (await mailLinkHandlers[link.purpose][step]({ ...link, context, brand }));
  return page ? { status: 200, page } : { status: 410, page: INVALID_LINK_PAGE };
}
