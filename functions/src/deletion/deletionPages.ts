import { DELETION_PERIOD_DAYS, EMAIL_CODE_LENGTH, type ErrorCode } from '@clubroom/domain';
import moment from 'moment';
import { html, type Html } from '../sharing/html';
import type { Page } from '../sharing/renderPage';

interface DeletionForm {
  email: string;
  shouldDeleteContent: boolean;
}

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  invalid_email: 'Enter an e-mail address such as name@example.org.',
  code_malformed: `Enter the ${EMAIL_CODE_LENGTH} digits from the e-mail.`,
  code_incorrect: 'That code isn’t right. Check the e-mail and try again.',
  code_expired: 'That code no longer works. Start again to get a new one.',
  rate_limited: 'Too many attempts. Please try again in an hour.',
  mail_unavailable: 'We can’t send e-mail right now. Please try again later.',
  last_admin: 'You are the only admin. Assign another admin first, then start again.',
  deletion_started: 'Your data is already being deleted. We’ll e-mail you when it’s done.',
  not_found: 'There is no account for this address.',
};

function renderError(errorCode: ErrorCode | null): Html | null {
  if (errorCode === null) return null;
  const message = ERROR_MESSAGES[errorCode] ?? 'Something went wrong. Please try again.';
  return html`<p class="error" role="alert">${message}</p>`;
}

export function createEmailPage(email: string, errorCode: ErrorCode | null): Page {
  const title = 'Request data deletion';
  const body = html`<h1>${title}</h1>
    <p>We’ll delete your Clubroom account within ${String(DELETION_PERIOD_DAYS)} days.</p>
    <dl>
      <dt>What is deleted</dt>
      <dd>
        Your sign-in, profile and photo, your entry in the member list, and your group memberships,
        event replies, reactions, blocks and settings.
      </dd>
      <dt>What stays</dt>
      <dd>
        Your posts, comments and messages, shown as “Former member”. You can choose to delete them
        too in the next step.
      </dd>
    </dl>
    <form method="post">
      <label for="email">E-mail</label>
      <input id="email" name="email" type="email" autocomplete="email" value="${email}" required />
      ${renderError(errorCode)}
      <button>Send code</button>
    </form>`;
  return { title, body };
}

export function createCodePage(form: DeletionForm, errorCode: ErrorCode | null): Page {
  const title = 'Confirm your request';
  const body = html`<h1>${title}</h1>
    <p>If <strong>${form.email}</strong> has an account, we’ve e-mailed it a code.</p>
    <form method="post">
      <input name="email" type="hidden" value="${form.email}" />
      <label for="code">Code</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
      ${renderError(errorCode)}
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

export function createConfirmationPage(
  form: DeletionForm,
  dueAt: number,
  canUseApp: boolean,
): Page {
  const title = 'Deletion requested';
  const contentText = form.shouldDeleteContent
    ? 'Your posts, comments and messages will be deleted too.'
    : 'Your posts, comments and messages will stay, shown as “Former member”.';
  const body = html`<h1>${title}</h1>
    <p>
      Your data will be deleted by <strong>${moment.utc(dueAt).format('D MMMM YYYY')}</strong>.
      ${contentText}
    </p>
    <p class="secondary">
      We’ll e-mail ${form.email} when it’s done.
      ${canUseApp && 'Until then, you can cancel in the app under Profile.'}
    </p>`;
  return { title, body };
}
