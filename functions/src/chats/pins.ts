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
  type Account,
  type Message,
  type Pin,
} from '@clubroom/domain';
import { difference, isEqual } from 'es-toolkit';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableInvocation } from '../core/CallableHandler';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { parseDocument, toTimestamp } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { assertCanWrite } from '../moderation/assertCanWrite';
import { readChannel } from './readChannel';
import { updateChannel } from './updateChannel';

/** Each late joiner can add `MAX_PIN_COUNT` pins to those before their history start. */
const MAX_STORED_PIN_COUNT = 10 * MAX_PIN_COUNT;

/** If `caller` sees `MAX_PIN_COUNT` of `pins`, the new one replaces the oldest of those. */
function addPin(
  pins: Pin[],
  { id: messageId, channelId, createdAt }: Message,
  caller: Account,
): Pin[] {
  if (pins.some((pin) => pin.messageId === messageId)) return pins;
  const visiblePins = pins.filter((pin) => canReadMessage(caller, { ...pin, channelId }));
  const replacedPins = visiblePins.length < MAX_PIN_COUNT ? [] : visiblePins.slice(-1);
  return [{ messageId, createdAt }, ...difference(pins, replacedPins)].slice(
    0,
    MAX_STORED_PIN_COUNT,
  );
}

/** Pins `message` as `pinningAccount`, or unpins it for null. Returns true if the pins change. */
async function writePin(
  firestore: Firestore,
  transaction: Transaction,
  message: Message,
  pinningAccount: Account | null,
): Promise<boolean> {
  const reference = firestore.doc(collections.channels.getDocumentPath(message.channelId));
  const storedPins = parseDocument(await transaction.get(reference), channelSchema)?.pins ?? [];
  const pins = pinningAccount
    ? addPin(storedPins, message, pinningAccount)
    : storedPins.filter((pin) => pin.messageId !== message.id);
  if (isEqual(pins, storedPins)) return false;
  transaction.update(reference, {
    pins: pins.map((pin) => ({ ...pin, createdAt: toTimestamp(pin.createdAt) })),
    updatedAt: FieldValue.serverTimestamp(),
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
  if ((await readChannel(firestore, channelId)) === null)
    await updateChannel(firestore, channelId, message.createdAt);
  await firestore.runTransaction(async (transaction) => {
    // A deletion that commits after this read finds the pin, and its trigger removes it.
    const isDeleted = (await transaction.get(reference)).get('deletedAt') !== null;
    const shouldPin = isPinned && !isDeleted;
    const hasChanged = await writePin(firestore, transaction, message, shouldPin ? caller : null);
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
  const channel = await readChannel(firestore, message.channelId);
  // Most deleted messages have no pin, and a transaction for each would contend on the channel.
  if (channel?.pins?.some((pin) => pin.messageId === message.id))
    await firestore.runTransaction((transaction) =>
      writePin(firestore, transaction, message, null),
    );
}
