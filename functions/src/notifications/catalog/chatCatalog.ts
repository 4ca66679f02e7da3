import {
  collections,
  extractShareTargets,
  getChannelKind,
  messageSchema,
  summarizeMessage,
  type Channel,
  type Message,
  type NotificationParameters,
  type ShareTarget,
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

const SHARE_TARGET_LABELS: Record<ShareTarget['collection'], string> = {
  posts: 'Post',
  events: 'Event',
  groups: 'Group',
  members: 'Member',
  invitations: 'Invitation to a group',
};

function getMultiChatTitle({ name, memberIds }: Channel): string {
  return name ?? `Chat of ${memberIds?.length ?? 0} people`;
}

/** Returns the line that the chat list shows for `message`. */
async function renderPreview(message: Message, scope: RenderScope): Promise<string> {
  const {
    targets: [target],
    remainingText,
  } = extractShareTargets(message.text, scope.getConfig().linkBaseUrl);
  const { text, attachment } = summarizeMessage({ ...message, text: remainingText });
  if (text !== '') return resolveMentionNames(scope, text);
  if (attachment === null) return target ? SHARE_TARGET_LABELS[target.collection] : '';
  const { kind, fileName } = attachment;
  return { voice: 'Voice message', photo: 'Photo', video: 'Video', file: fileName }[kind];
}

async function renderMessage(
  { channelId, messageId }: NotificationParameters['groupMessage'],
  scope: RenderScope,
  attribution = scope.actorName,
): Promise<NotificationContent | null> {
  const documentPath = collections.messages.getDocumentPath(channelId, messageId);
  const message = parseDocument(await scope.firestore.doc(documentPath).get(), messageSchema);
  if (message?.deletedAt !== null) return null;
  const preview = await renderPreview(message, scope);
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
