import { z } from 'zod';

/**
 * `refused` and `deferred` concern one recipient, and `contentRejected` one mail's content. An
 * `outage` would fail any other mail too.
 */
export type MailFailure = 'refused' | 'deferred' | 'contentRejected' | 'outage';

const smtpErrorSchema = z.object({ command: z.enum(['RCPT TO', 'DATA']), response: z.string() });

/** RFC 3463: a bad destination address (5.1.x), or a full or disabled mailbox (5.2.x). */
const ENHANCED_REFUSAL_PATTERN = /^5\d\d[ -]5\.(1\.([1-6]|10)|2\.[0-3])\b/;
/** RFC 5321's codes for a mailbox, from a server that gives no enhanced code. */
const PLAIN_REFUSAL_PATTERN = /^(501|55[0-3])(?![ -]\d\.\d)/;
/** A server may report a shutdown, a quota, or a refused sender or relay only at a later command. */
const OUTAGE_PATTERN = /^(421|530|\d{3}[ -]\d\.(1\.[078]|3\.\d|4\.5)\b)|\srelay(ing)?(\s|$)/i;
/** RFC 3463's codes for a mail's size (5.2.3, 5.3.4) or format (5.6.x), or a content filter. */
const CONTENT_ERROR_PATTERN = /^\d{3}[ -]5\.(2\.3|3\.4|6\.\d+)\b|\b(spam|virus|content|size)\b/i;
/** Providers report the sending account's quota or permission at `DATA`, with no common code. */
const ACCOUNT_ERROR_PATTERN = /^\d{3}[ -]5\.2\.|quota|limit|sender|verified|account|authenticat/i;

function classifyDataResponse(response: string): MailFailure {
  if (!response.startsWith('5')) return 'outage';
  if (CONTENT_ERROR_PATTERN.test(response)) return 'contentRejected';
  return OUTAGE_PATTERN.test(response) || ACCOUNT_ERROR_PATTERN.test(response)
    ? 'outage'
    : 'contentRejected';
}

/** Classifies a rejection of `MailSender.send`. */
export function classifyMailFailure(error: unknown): MailFailure {
  const smtpError = smtpErrorSchema.safeParse(error).data;
  if (smtpError === undefined) return 'outage';
  const { command, response } = smtpError;
  if (command === 'DATA') return classifyDataResponse(response);
  if (OUTAGE_PATTERN.test(response)) return 'outage';
  return ENHANCED_REFUSAL_PATTERN.test(response) || PLAIN_REFUSAL_PATTERN.test(response)
    ? 'refused'
    : 'deferred';
}
