import {
  collections,
  getChannelKind,
  messageSchema,
  summarizeMessage,
  type Channel,
  type NotificationParameters,
} from '@clubroom/domain';
import { readChannel } from '../../chats/readChannel';
import { resolveMentionNames } from '../../content/resolveMentionNames';
import { parseDocument } from '../../core/documents';
import type {
  NotificationCatalog,
  NotificationContent,
  NotificationDefinition,
  RenderScope,
} from '../NotificationDefinition';

function getMultiChatTitle({ name, memberIds }: Channel): string {
  return name ?? `Chat of ${memberIds?.length ?? 0} people`;
}

async function renderMessage(
  { channelId, messageId }: NotificationParameters['groupMessage'],
  scope: RenderScope,
  attribution = scope.actorName,
): Promise<NotificationContent | null> {
  const documentPath = collections.messages.getDocumentPath(channelId, messageId);
  const message = parseDocument(await scope.firestore.doc(documentPath).get(), messageSchema);
  if (message?.deletedAt !== null) return null;
  const { text, attachment } = summarizeMessage(message);
  const preview =
    text === '' && attachment !== null
      ? { voice: 'Voice message', photo: 'Photo', video: 'Video', file: attachment.fileName }[
          attachment.kind
        ]
      : await resolveMentionNames(scope, text);
  const channel =
    getChannelKind(channelId) === 'direct' ? null : await readChannel(scope.firestore, channelId);
  const chatTitle = scope.group?.name ?? (channel && getMultiChatTitle(channel));
  return {
    title: chatTitle ?? scope.actorName,
    body: chatTitle ? `${attribution}: ${preview}` : preview,
    target: { type: 'channel', id: channelId },
    collapseId: messageId,
    message,
    channel,
  };
}

/** Defines the notification that replaces a chat's ordinary one for a member whom it addresses. */
function defineAddressedMessage(
  action: string,
): NotificationDefinition<NotificationParameters['groupMessage']> {
  return {
    kind: 'mentions',
    render: async (parameters, scope) => {
      const content = await renderMessage(parameters, scope, `${scope.actorName} ${action}`);
      return (
        content && { ...content, replacedKind: scope.group ? 'groupMessages' : 'directMessages' }
      );
    },
  };
}

export const chatCatalog = {
  directMessage: { kind: 'directMessages', render: renderMessage },
  groupMessage: { kind: 'groupMessages', render: renderMessage },
  messageMention: defineAddressedMessage('mentioned you'),
  messageReply: defineAddressedMessage('replied to you'),
  messageReaction: { kind: 'directMessages', isInboxOnly: true, render: renderMessage },
  everyoneMention: {
    kind: 'mentions',
    render: async (parameters, scope) => {
      const content = await renderMessage(parameters, scope);
      return content && { ...content, replacedKind: 'groupMessages' };
    },
  },
  chatParticipantAdded: {
    kind: 'directMessages',
    render: async ({ channelId }, scope) => {
      const channel = await readChannel(scope.firestore, channelId);
      if (channel === null) return null;
      const title = getMultiChatTitle(channel);
      const body = `${scope.actorName} added you to this chat.`;
      return { title, body, channel, target: { type: 'channel', id: channelId } };
    },
  },
} satisfies Partial<NotificationCatalog>;
