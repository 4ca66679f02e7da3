import { ADMIN_ERROR_CODES } from './admin/adminCallables';
import { ASSIGNMENT_ERROR_CODES } from './admin/rosterAssignments';
import { AUTH_ERROR_CODES } from './auth/authCallables';
import { CHAT_ERROR_CODES } from './chats/chatCallables';
import { DELETION_ERROR_CODES } from './deletion/deletionCallables';
import { EVENT_ERROR_CODES } from './events/eventCallables';
import { ADMISSION_ERROR_CODES } from './groups/admissionCallables';
import { GROUP_ERROR_CODES } from './groups/groupCallables';
import { MEDIA_ERROR_CODES } from './media/mediaCallables';
import { MEMBER_ERROR_CODES } from './members/memberCallables';
import { MESSAGE_ERROR_CODES } from './messages/messageCallables';
import { MODERATION_ERROR_CODES } from './moderation/moderationCallables';
import { NEWS_ERROR_CODES } from './news/newsCallables';
import { PROFILE_ERROR_CODES } from './profiles/profileCallables';

const ERROR_CODES = [
  'unknown',
  'offline',
  'timeout',
  'unavailable',
  'storage_full',
  'outbox_unreadable',
  'unauthenticated',
  'permission_denied',
  'not_found',
  'rate_limited',
  'invalid_input',
  'invalid_email',
  'too_long',
  'too_short',
  'last_admin',
  'edit_conflict',
  ...ADMIN_ERROR_CODES,
  ...ADMISSION_ERROR_CODES,
  ...ASSIGNMENT_ERROR_CODES,
  ...AUTH_ERROR_CODES,
  ...CHAT_ERROR_CODES,
  ...DELETION_ERROR_CODES,
  ...EVENT_ERROR_CODES,
  ...GROUP_ERROR_CODES,
  ...MEDIA_ERROR_CODES,
  ...MEMBER_ERROR_CODES,
  ...MESSAGE_ERROR_CODES,
  ...MODERATION_ERROR_CODES,
  ...NEWS_ERROR_CODES,
  ...PROFILE_ERROR_CODES,
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

export function isErrorCode(value: unknown): value is ErrorCode {
  return ERROR_CODES.some((code) => code === value);
}

/** An expected failure. The app shows the translation of `code`; `details` is for logs. */
export class DomainError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, details?: string) {
    super(details === undefined ? code : `${code}: ${details}`);
    this.name = 'DomainError';
    this.code = code;
  }
}

/** A duration, not a time, so that a wrong device clock does not change what the member reads. */
export class RateLimitError extends DomainError {
  readonly retryAfterMs: number;

  constructor(retryAfterMs: number, details?: string) {
    super('rate_limited', details);
    this.retryAfterMs = retryAfterMs;
  }
}
