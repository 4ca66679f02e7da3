import { z } from 'zod';

/** `refused` and `deferred` concern one recipient. An `outage` would fail any other mail too. */
export type MailFailure = 'refused' | 'deferred' | 'outage';

const recipientErrorSchema = z.object({ command: z.literal('RCPT TO'), response: z.string() });

/** RFC 3463: a bad destination address (5.1.x), or a full or disabled mailbox (5.2.x). */
const ENHANCED_REFUSAL_PATTERN = /^5\d\d[ -]5\.(1\.([1-6]|10)|2\.[0-3])\b/;
/** RFC 5321's codes for a mailbox, from a server that gives no enhanced code. */
const PLAIN_REFUSAL_PATTERN = /^(501|55[0-3])(?![ -]\d\.\d)/;
/** A server may report a shutdown, a quota, or a refused sender or relay only at the recipient's command. */
const OUTAGE_PATTERN = /^(421|530|\d{3}[ -]\d\.(1\.[078]|3\.\d|4\.5)\b)|\srelay(ing)?(\s|$)/i;

/** Classifies a rejection of `MailSender.send`. */
export function classifyMailFailure(error: unknown): MailFailure {
  const response = recipientErrorSchema.safeParse(error).data?.response;
  if (response === undefined || OUTAGE_PATTERN.test(response)) return 'outage';
  return ENHANCED_REFUSAL_PATTERN.test(response) || PLAIN_REFUSAL_PATTERN.test(response)
    ? 'refused'
    : 'deferred';
}
