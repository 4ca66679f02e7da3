import { EMAIL_CODE_LIFETIME_MINUTES, SIGN_IN_PATH_PREFIX } from '@clubroom/domain';
import { renderSVG } from 'uqr';
import type { FunctionsContext } from '../core/FunctionsContext';
import { html } from '../sharing/html';
import { renderOpenButton, type Page } from '../sharing/renderPage';
import { findLinkEmail } from './emailCodes/storedCodes';

/** Shown where a sign-in link does not open the app. Mail scanners fetch it, so it redeems nothing. */
export async function createSignInPage(
  { firestore, getConfig }: FunctionsContext,
  secret: string,
): Promise<Page> {
  if ((await findLinkEmail(firestore, 'signIn', secret)) === null) {
    const title = 'This link no longer works';
    const body = html`<h1>${title}</h1>
      <p class="secondary">
        A sign-in link works once, for ${String(EMAIL_CODE_LIFETIME_MINUTES)} minutes. Open Clubroom
        on your phone to ask for a new one.
      </p>`;
    return { title, body };
  }
  const title = 'Sign in to Clubroom';
  const path = SIGN_IN_PATH_PREFIX + secret;
  const qrCode = encodeURIComponent(renderSVG(getConfig().linkBaseUrl + path, { border: 4 }));
  const body = html`<h1>${title}</h1>
    <p class="secondary">If Clubroom is on this device, continue there.</p>
    ${renderOpenButton(path)}
    <p class="secondary">Reading this on a computer? Point your phone’s camera at this square.</p>
    <img class="qr-code" src="data:image/svg+xml,${qrCode}" alt="QR code of this sign-in link" />`;
  return { title, body };
}
