import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../limits';
import { createNameSchema } from '../text';

/** Applies only at creation, so departures may leave fewer participants. */
export const MIN_CHAT_PARTICIPANT_COUNT = 3;
export const MAX_CHAT_PARTICIPANT_COUNT = 20;
/** Bounds the account, which holds an entry for each. */
export const MAX_MULTI_CHATS_PER_MEMBER = 500;
/** Creations, additions and renamings by one member. */
export const MAX_CHAT_CHANGES_PER_HOUR = 30;

export const multiChannelIdSchema = z.string().regex(/^mp_[\da-f-]{36}$/);

/** A blank name becomes null. */
export const chatNameSchema = z
  .string()
  .nullish()
  .transform((name) => (name?.trim() ? name : null))
  .pipe(createNameSchema(MAX_TITLE_LENGTH).nullable());

/**
 * Returns who may remove participants: the creator, and after their departure or during their
 * suspension whoever has been there longest. `participants` are in order of joining.
 */
export function getChatOwnerId(
  participants: readonly { id: string; status: string }[],
): string | null {
  return participants.find(({ status }) => status === 'active')?.id ?? null;
}
