import { formatEmail, getJoinPath } from '@clubroom/domain';
import type { FunctionsConfig } from '../core/FunctionsContext';
import { html } from '../sharing/html';
import { renderOpenButton, type Page } from '../sharing/renderPage';
import { renderStoreLinks } from '../sharing/storeLinks';

/** Shown where an invitation's link does not open the app. It is the same for an unlisted `email`. */
export function createJoinPage(
  config: FunctionsConfig,
  organizationName: string,
  email: string,
): Page {
  const title = `Join ${organizationName}`;
  const body = html`<h1>${title}</h1>
    <h2>1. Install the Clubroom app on your phone</h2>
    ${renderStoreLinks(config)}
    <h2>2. Sign in with ${formatEmail(email)}</h2>
    ${renderOpenButton(getJoinPath(email))}
    <p class="secondary">We then e-mail you a code, so there is no password to remember.</p>`;
  return { title, body, hasStoreLinks: true };
}
