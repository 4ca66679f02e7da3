import {
  DELETION_PERIOD_DAYS,
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
  formatEmail,
  RateLimitError,
  toRetryMinutes,
  type Account,
  type DomainError,
  type ErrorCode,
} from '@clubroom/domain';
import moment from 'moment';
import { html, type Html } from '../sharing/html';
import type { Page } from '../sharing/renderPage';

export interface DeletionForm {
  email: string;
  code?: string;
  /** Of the mail's link, in place of `code`. */
  secret?: string;
  shouldDeleteContent: boolean;
  idempotencyKey: string;
}

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  invalid_email: 'Enter an e-mail address such as name@example.org.',
  code_malformed: `Enter the ${EMAIL_CODE_LENGTH} digits from the e-mail.`,
  code_incorrect: 'That code isn’t right. Check the e-mail and try again.',
  code_expired: 'That code no longer works. Open the link in the e-mail, or start again.',
  link_expired: 'That link no longer works. Ask for a new one here.',
  rate_limited:
    'Too many codes were requested. If you just got an e-mail from us, its link still works.',
  mail_unavailable: 'We can’t send e-mail right now. Please try again later.',
  last_admin: 'You are the only admin. Assign another admin first, then start again.',
  deletion_started: 'Your data is already being deleted. We’ll e-mail you when it’s done.',
  not_found: 'There is no account for this address.',
};

function formatRetryTime({ retryAfterMs }: RateLimitError): string {
  const minuteCount = toRetryMinutes(retryAfterMs);
  return `Try again in ${minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`}.`;
}

function renderError(error: DomainError | null): Html | null {
  if (error === null) return null;
  const message = ERROR_MESSAGES[error.code] ?? 'Something went wrong. Please try again.';
  const retryText = error instanceof RateLimitError && formatRetryTime(error);
  return html`<p class="error" role="alert">${message} ${retryText}</p>`;
}

export function createEmailPage(email: string, error: DomainError | null): Page {
  // The field is no `type="email"`, for which browsers refuse spellings that `emailSchema` accepts.
  const title = 'Request data deletion';
  const body = html`<h1>${title}</h1>
    <p>We’ll delete your Clubroom account within ${String(DELETION_PERIOD_DAYS)} days.</p>
    <dl>
      <dt>What is deleted</dt>
      <dd>
        Your sign-in, profile and photo, your entry in the member list, and your group memberships,
        answers to events, reactions, blocks and settings.
      </dd>
      <dt>What stays</dt>
      <dd>
        Your posts, comments and messages, shown as “Former member”. You can choose to delete them
        too in the next step.
      </dd>
    </dl>
    <form method="post">
      <label for="email">E-mail</label>
      <input
        id="email"
        name="email"
        inputmode="email"
        autocomplete="email"
        autocapitalize="none"
        spellcheck="false"
        value="${formatEmail(email)}"
        required
      />
      ${renderError(error)}
      <button>Send code</button>
    </form>`;
  return { title, body };
}

export function createLinkSentPage(email: string): Page {
  const title = 'Check your e-mail';
  const body = html`<h1>${title}</h1>
    <p>
      If <strong>${formatEmail(email)}</strong> has an account, we’ve e-mailed it a link. Open it
      within ${String(EMAIL_CODE_LIFETIME_MINUTES)} minutes to continue.
    </p>`;
  return { title, body };
}

function renderCredentialField({ email, secret }: DeletionForm): Html {
  const address = html`<strong>${formatEmail(email)}</strong>`;
  return secret === undefined
    ? html`<p>If ${address} has an account, we’ve e-mailed it a code.</p>
        <label for="code">Code</label>
        <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />`
    : html`<p>This asks us to delete the account of ${address}.</p>
        <input name="secret" type="hidden" value="${secret}" />`;
}

export function createConfirmationPage(form: DeletionForm, error: DomainError | null): Page {
  const title = 'Confirm your request';
  const body = html`<h1>${title}</h1>
    <form method="post">
      <input name="email" type="hidden" value="${form.email}" />
      <input name="idempotencyKey" type="hidden" value="${form.idempotencyKey}" />
      ${renderCredentialField(form)} ${renderError(error)}
      <label class="checkbox">
        <input
          name="shouldDeleteContent"
          type="checkbox"
          ${form.shouldDeleteContent && 'checked'}
        />
        Also delete my posts, comments and messages
      </label>
      <button>Request deletion</button>
    </form>
    <a class="button outline" href="?">Start again</a>`;
  return { title, body };
}

export function createResultPage(
  { email, status, endReason }: Account,
  shouldDeleteContent: boolean,
  dueAt: number,
): Page {
  const title = 'Deletion requested';
  const contentText = shouldDeleteContent
    ? 'Your posts, comments and messages will be deleted too.'
    : 'Your posts, comments and messages will stay, shown as “Former member”.';
  const body = html`<h1>${title}</h1>
    <p>
      Your data will be deleted by <strong>${moment.utc(dueAt).format('D MMMM YYYY')}</strong>.
      ${contentText}
    </p>
    <p class="secondary">
      ${endReason !== 'deceased' && `We’ll e-mail ${formatEmail(email)} when it’s done.`}
      ${status === 'active' && 'Until then, you can cancel in the app under Profile.'}
    </p>`;
  return { title, body };
}
