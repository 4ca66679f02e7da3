import {
  channelSchema,
  collections,
  DomainError,
  getChatOwnerId,
  getMultiChannelId,
  listMultiChannelIds,
  MAX_CHAT_CHANGES_PER_HOUR,
  MAX_CHAT_PARTICIPANT_COUNT,
  MIN_CHAT_PARTICIPANT_COUNT,
  type Channel,
} from '@clubroom/domain';
import { difference, union, without } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { readAccounts } from '../auth/findAccounts';
import type { CallableHandler } from '../core/CallableHandler';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { deriveDocumentId } from '../core/deriveDocumentId';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { isChatLimitReached, listRefusedMemberIds } from './chatPermissions';
import { createCommitCutoffUpdate } from './previewCutoff';
import { writeChatChange, writeDeparture, writeJoins, type ChatChange } from './writeChatChanges';

type MultiChannel = Channel & { memberIds: string[] };

/** `channel` is null if it does not exist. */
function runChatTransaction<TResult>(
  context: FunctionsContext,
  channelId: string,
  actorId: string,
  run: (change: ChatChange, channel: Channel | null) => Promise<TResult> | TResult,
): Promise<TResult> {
  const reference = context.firestore.doc(collections.channels.getDocumentPath(channelId));
  return context.firestore.runTransaction(async (transaction) => {
    const channel = parseDocument(await transaction.get(reference), channelSchema);
    return run({ context, transaction, channelId, actorId }, channel);
  });
}

/** A missing chat is denied exactly like one of others. */
function assertParticipant(
  { channelId, actorId }: ChatChange,
  channel: Channel | null,
): asserts channel is MultiChannel {
  if (!channel?.memberIds?.includes(actorId)) {
    throw new DomainError(
      'permission_denied',
      `caller is not a participant: channelId=${channelId}`,
    );
  }
}

/** Departures are not counted, so that nobody is kept in a chat. */
function consumeChatRateLimit(context: FunctionsContext, memberId: string): Promise<void> {
  return consumeRateLimit(context, `chatChanges_${memberId}`, MAX_CHAT_CHANGES_PER_HOUR);
}

export const createChat: CallableHandler<'createChat'> = async (context, { input, caller }) => {
  const { name } = input;
  const inviteeIds = without(input.memberIds, caller.id);
  const memberIds = [caller.id, ...inviteeIds];
  if (memberIds.length < MIN_CHAT_PARTICIPANT_COUNT) throw new DomainError('too_few_participants');
  if (isChatLimitReached(caller)) throw new DomainError('chat_limit_reached');
  await consumeChatRateLimit(context, caller.id);

  // A repetition with other participants must not open the chat of the first attempt.
  const channelId = getMultiChannelId(deriveDocumentId(caller.id, JSON.stringify(input)));
  const refusedMemberIds = await runChatTransaction(
    context,
    channelId,
    caller.id,
    async (change, channel) => {
      if (channel !== null) return [];
      const refusedIds = await listRefusedMemberIds(
        context.firestore,
        change.transaction,
        caller,
        inviteeIds,
      );
      if (refusedIds.length > 0) return refusedIds;
      writeChatChange(
        change,
        { type: 'created', memberIds: inviteeIds },
        {
          kind: 'multi',
          memberIds,
          groupId: null,
          lastMessage: null,
          name,
          namedBy: name && caller.id,
          createdAt: FieldValue.serverTimestamp(),
        },
      );
      writeJoins(change, memberIds);
      return [];
    },
  );
  return { channelId, refusedMemberIds };
};

export const addChatParticipants: CallableHandler<'addChatParticipants'> = async (
  context,
  { input, caller },
) => {
  await consumeChatRateLimit(context, caller.id);
  return runChatTransaction(context, input.channelId, caller.id, async (change, channel) => {
    assertParticipant(change, channel);
    const inviteeIds = difference(input.memberIds, channel.memberIds);
    const memberIds = union(channel.memberIds, inviteeIds);
    if (memberIds.length > MAX_CHAT_PARTICIPANT_COUNT)
      throw new DomainError('too_many_participants');
    const refusedMemberIds = await listRefusedMemberIds(
      context.firestore,
      change.transaction,
      caller,
      inviteeIds,
    );
    if (inviteeIds[0] !== undefined && refusedMemberIds.length === 0) {
      writeChatChange(
        change,
        { type: 'added', memberIds: inviteeIds },
        { memberIds, ...createCommitCutoffUpdate(channel, inviteeIds[0]) },
      );
      writeJoins(change, inviteeIds);
    }
    return { refusedMemberIds };
  });
};

export const removeChatParticipant: CallableHandler<'removeChatParticipant'> = (
  context,
  { input: { channelId, memberId }, caller },
) =>
  runChatTransaction(context, channelId, caller.id, async (change, channel) => {
    assertParticipant(change, channel);
    const accounts = await readAccounts(context.firestore, change.transaction, channel.memberIds);
    if (getChatOwnerId(accounts) !== caller.id) {
      throw new DomainError('permission_denied', `caller is not the owner: channelId=${channelId}`);
    }
    if (channel.memberIds.includes(memberId)) writeDeparture(change, channel, memberId);
  });

export const renameChat: CallableHandler<'renameChat'> = async (
  context,
  { input: { channelId, name }, caller },
) => {
  await consumeChatRateLimit(context, caller.id);
  await runChatTransaction(context, channelId, caller.id, (change, channel) => {
    assertParticipant(change, channel);
    if (name === channel.name) return;
    writeChatChange(
      change,
      { type: 'renamed', memberIds: [] },
      { name, namedBy: name && caller.id },
    );
  });
};

/** Idempotent. */
export function leaveChat(
  context: FunctionsContext,
  channelId: string,
  memberId: string,
): Promise<void> {
  return runChatTransaction(context, channelId, memberId, (change, channel) => {
    if (channel?.memberIds?.includes(memberId)) writeDeparture(change, channel, memberId);
  });
}

export async function leaveAllChats(context: FunctionsContext, memberId: string): Promise<void> {
  const [account] = await readAccounts(context.firestore, context.firestore, [memberId]);
  for (const channelId of account ? listMultiChannelIds(account) : []) {
    await leaveChat(context, channelId, memberId);
  }
}
