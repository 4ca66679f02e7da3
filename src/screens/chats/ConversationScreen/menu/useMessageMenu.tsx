import {
  canModerateContent,
  collections,
  listMessageActions,
  type MessageAction,
} from '@clubroom/domain';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../../../context/DialogContext';
import { createCopyAction, useContentActions } from '../../../../hooks/content/useContentActions';
import { useEntryActions } from '../../../../hooks/outbox/useEntryActions';
import { useAccount } from '../../../../hooks/useAccount';
import { useDialogs } from '../../../../hooks/useDialogs';
import type { ComposerHandle } from '../composer/MessageComposer';
import type { Conversation, ToggleReaction } from '../ConversationContext';
import { getMessageSummary } from '../getMessageSummary';
import type { DisplayMessage } from '../rows/ConversationRow';
import { MessageMenuHeader } from './MessageMenuHeader';

interface MenuOptions extends Pick<Conversation, 'isGroup' | 'isClosed' | 'toggleReaction'> {
  channelId: string;
  messages: readonly DisplayMessage[];
  composerRef: RefObject<ComposerHandle | null>;
}

/** The menu and its confirmations close when the message is deleted or the chat closes. */
export function useMessageMenu({
  channelId,
  messages,
  isGroup,
  isClosed,
  composerRef,
  toggleReaction,
}: MenuOptions): Conversation['openMenu'] {
  const { t } = useTranslation();
  const { showActionSheet } = useDialogs();
  const createContentActions = useContentActions();
  const createEntryActions = useEntryActions();
  const account = useAccount();
  const memberId = account.id;
  const canModerate = isGroup && canModerateContent(account, channelId);

  const menuRef = useRef<{ message: DisplayMessage; controller: AbortController } | null>(null);
  useEffect(() => () => menuRef.current?.controller.abort(), [isClosed]);
  useEffect(() => {
    const menu = menuRef.current;
    if (menu?.message.deletedAt !== null) return;
    if (messages.some(({ id, deletedAt }) => id === menu.message.id && deletedAt !== null))
      menu.controller.abort();
  }, [messages]);

  return useCallback(
    (message, status) => {
      const viewer = { memberId, canWrite: !isClosed, canModerate };
      const actionNames = listMessageActions(message, status, viewer, Date.now());
      if (actionNames.length === 0) return;
      const messageId = message.id;
      menuRef.current = { message, controller: new AbortController() };
      const { signal } = menuRef.current.controller;

      const actions: Partial<Record<MessageAction, SheetAction>> = {
        ...createContentActions({
          documentPath: collections.messages.getDocumentPath(channelId, messageId),
          authorId: message.senderId,
          getConfirmation: (name) => ({
            title: t(`messages.confirm.${name}.title`),
            message: t(`messages.confirm.${name}.message`, { text: getMessageSummary(message) }),
            signal,
          }),
        }),
        ...(message.outboxEntry && createEntryActions(message.outboxEntry)),
        copy: createCopyAction(message.text),
        reply: {
          label: t('messages.menu.reply'),
          icon: 'arrow-undo-outline',
          onPress: () => composerRef.current?.startReply(messageId),
        },
        edit: {
          label: t('common.edit'),
          icon: 'create-outline',
          requiresConnection: true,
          onPress: () => composerRef.current?.startEdit(message),
        },
      };

      showActionSheet({
        signal,
        header: (close) => {
          const toggleAndClose: ToggleReaction = (...reaction) => {
            toggleReaction(...reaction);
            close();
          };
          return (
            <MessageMenuHeader
              message={message}
              onToggleReaction={actionNames.includes('react') ? toggleAndClose : undefined}
            />
          );
        },
        actions: actionNames.flatMap((name) => actions[name] ?? []),
      });
    },
    [
      t,
      showActionSheet,
      createContentActions,
      createEntryActions,
      memberId,
      channelId,
      isClosed,
      canModerate,
      composerRef,
      toggleReaction,
    ],
  );
}
