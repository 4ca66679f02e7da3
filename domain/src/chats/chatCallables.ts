import { uniq } from 'es-toolkit/array/uniq';
import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { channelIdSchema, idSchema } from '../id';
import { chatNameSchema, MAX_CHAT_PARTICIPANT_COUNT, multiChannelIdSchema } from './multiChat';

export const CHAT_ERROR_CODES = [
  'too_few_participants',
  'too_many_participants',
  'chat_limit_reached',
] as const;

const chatReferenceSchema = z.object({ channelId: multiChannelIdSchema });

const inviteeIdsSchema = z
  .array(idSchema)
  .min(1, 'no_member_selected')
  .max(MAX_CHAT_PARTICIPANT_COUNT - 1, 'too_many_participants')
  .overwrite(uniq);

/** If anyone is refused, nothing has changed. No reason is given, because a block is not disclosed. */
const refusalSchema = z.object({ refusedMemberIds: z.array(z.string()) });

export const chatCallables = {
  createChat: {
    access: 'active',
    input: z.object({
      idempotencyKey: idSchema,
      memberIds: inviteeIdsSchema,
      name: chatNameSchema,
    }),
    output: refusalSchema.extend({ channelId: z.string() }),
  },
  addChatParticipants: {
    access: 'active',
    input: chatReferenceSchema.extend({ memberIds: inviteeIdsSchema }),
    output: refusalSchema,
  },
  removeChatParticipant: {
    access: 'active',
    input: chatReferenceSchema.extend({ memberId: idSchema }),
    output: z.null(),
  },
  leaveChat: { access: 'active', input: chatReferenceSchema, output: z.null() },
  renameChat: {
    access: 'active',
    input: chatReferenceSchema.extend({ name: chatNameSchema }),
    output: z.null(),
  },
  /** Whether the `newChatPolicy` of `memberId` lets the caller write to them. It ignores blocks. */
  getDirectChatPermission: {
    access: 'active',
    input: z.object({ memberId: idSchema }),
    output: z.object({ isAllowed: z.boolean() }),
  },
  repairChannel: {
    access: 'active',
    input: z.object({ channelId: channelIdSchema }),
    output: z.null(),
  },
} satisfies CallableContracts;
