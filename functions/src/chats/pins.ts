import {
  canPinMessages,
  canReadMessage,
  channelSchema,
  collections,
  DomainError,
  getChannelKind,
  getOtherMemberId,
  hasMessageContent,
  MAX_PIN_CHANGES_PER_HOUR,
  MAX_PIN_COUNT,
  messageSchema,
  type Message,
  type Pin,
} from '@clubroom/domain';
import { isEqual, uniqBy } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableInvocation } from '../core/CallableHandler';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { parseDocument, toTimestamp } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { assertCanWrite } from '../moderation/assertCanWrite';
import { updateChannel } from './updateChannel';

/** A pin beyond `MAX_PIN_COUNT` replaces the oldest one. Returns true if the pins change. */
async function writePin(
  firestore: Firestore,
  transaction: Transaction,
  { id: messageId, channelId, createdAt }: Message,
  isPinned: boolean,
): Promise<boolean> {
  const reference = firestore.doc(collections.channels.getDocumentPath(channelId));
  const storedPins = parseDocument(await transaction.get(reference), channelSchema)?.pins ?? [];
  const pins: Pin[] = isPinned
    ? uniqBy([{ messageId, createdAt }, ...storedPins], (pin) => pin.messageId)
    : storedPins.filter((pin) => pin.messageId !== messageId);
  if (isEqual(pins, storedPins)) return false;
  transaction.update(reference, {
    pins: pins
      .slice(0, MAX_PIN_COUNT)
      .map((pin) => ({ ...pin, createdAt: toTimestamp(pin.createdAt) })),
  });
  return true;
}

/** Returns true if the other member of a direct `channelId` is inactive or has blocked `memberId`. */
async function isClosedByRecipient(
  firestore: Firestore,
  channelId: string,
  memberId: string,
): Promise<boolean> {
  const recipientId = getOtherMemberId(channelId, memberId);
  if (recipientId === null) return false;
  const [account, block] = await Promise.all([
    firestore.doc(collections.accounts.getDocumentPath(recipientId)).get(),
    firestore.doc(collections.blocks.getDocumentPath(recipientId, memberId)).get(),
  ]);
  return account.get('status') !== 'active' || block.exists;
}

export async function setMessagePinned(
  context: FunctionsContext,
  { caller, input: { channelId, messageId, isPinned } }: CallableInvocation<'setMessagePinned'>,
): Promise<void> {
  const { firestore } = context;
  if (
    !canPinMessages(caller, channelId) ||
    (await isClosedByRecipient(firestore, channelId, caller.id))
  ) {
    throw new DomainError('permission_denied', `caller cannot pin: channelId=${channelId}`);
  }
  const isGroupChat = getChannelKind(channelId) === 'group';
  if (isGroupChat) await assertCanWrite(context, caller, channelId, 'message');
  await consumeRateLimit(context, `pins_${caller.id}`, MAX_PIN_CHANGES_PER_HOUR);

  const reference = firestore.doc(collections.messages.getDocumentPath(channelId, messageId));
  const message = parseDocument(await reference.get(), messageSchema);
  if (!message || !canReadMessage(caller, message) || (isPinned && !hasMessageContent(message)))
    throw new DomainError('not_found', `message not found: messageId=${messageId}`);
  // The trigger of a direct chat's first message may not have created the channel yet.
  await updateChannel(firestore, channelId, message.createdAt);
  await firestore.runTransaction(async (transaction) => {
    // A deletion that commits after this read finds the pin, and its trigger removes it.
    const isDeleted = (await transaction.get(reference)).get('deletedAt') !== null;
    const shouldPin = isPinned && !isDeleted;
    const hasChanged = await writePin(firestore, transaction, message, shouldPin);
    if (!hasChanged || !isGroupChat) return;
    writeAuditEntry(context, transaction, {
      groupId: channelId,
      actorId: caller.id,
      action: shouldPin ? 'message_pinned' : 'message_unpinned',
      targetId: message.senderId,
    });
  });
}

export async function unpinDeletedMessage(firestore: Firestore, message: Message): Promise<void> {
  const channel = await firestore
    .doc(collections.channels.getDocumentPath(message.channelId))
    .get();
  // Most deleted messages have no pin, and a transaction for each would contend on the channel.
  if (parseDocument(channel, channelSchema)?.pins?.some((pin) => pin.messageId === message.id))
    await firestore.runTransaction((transaction) =>
      writePin(firestore, transaction, message, false),
    );
}
