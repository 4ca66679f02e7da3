import {
  canModerateContent,
  collections,
  listMessageActions,
  type MessageAction,
} from '@clubroom/domain';
import { setStringAsync } from 'expo-clipboard';
import { useCallback, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { feedApi } from '../../../../api/feed.api';
import { messagesApi } from '../../../../api/messages.api';
import type { SheetAction } from '../../../../context/DialogContext';
import { useAccount } from '../../../../hooks/useAccount';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { useDialogs } from '../../../../hooks/useDialogs';
import { discardMessage, retryMessage } from '../../../../store/outbox';
import { showToast } from '../../../../utils/toast';
import type { ComposerHandle } from '../composer/MessageComposer';
import type { Conversation, ToggleReaction } from '../ConversationContext';
import { getMessageSummary } from '../getMessageSummary';
import { MessageMenuHeader } from './MessageMenuHeader';

interface MenuOptions extends Pick<Conversation, 'isGroup' | 'isClosed' | 'toggleReaction'> {
  channelId: string;
  composerRef: RefObject<ComposerHandle | null>;
}

export function useMessageMenu({
  channelId,
  isGroup,
  isClosed,
  composerRef,
  toggleReaction,
}: MenuOptions): Conversation['openMenu'] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const account = useAccount();
  const memberId = account.id;
  const canModerate = isGroup && canModerateContent(account, channelId);
  const [deleteMessage] = messagesApi.useDeleteMessageMutation();
  const [removeContent] = feedApi.useRemoveContentMutation();

  return useCallback(
    (message, status) => {
      const actionNames = listMessageActions(message, status, {
        memberId,
        canWrite: !isClosed,
        canModerate,
      });
      if (actionNames.length === 0) return;
      const messageId = message.id;
      const documentPath = collections.messages.getDocumentPath(channelId, messageId);

      const createDestructiveAction = (
        name: 'delete' | 'remove' | 'discard',
        label: string,
        run: () => Promise<unknown>,
      ): SheetAction => ({
        label,
        icon: 'trash-outline',
        isDestructive: true,
        requiresConnection: name !== 'discard',
        onPress: async () => {
          const isConfirmed = await dialogs.confirm({
            title: t(`messages.confirm.${name}.title`),
            message: t(`messages.confirm.${name}.message`, { text: getMessageSummary(message) }),
            confirmLabel: label,
            isDestructive: true,
          });
          if (isConfirmed) await run();
        },
      });

      const actions: Record<Exclude<MessageAction, 'react'>, SheetAction> = {
        retry: {
          label: t('messages.menu.retry'),
          icon: 'refresh',
          onPress: () => dispatch(retryMessage(messageId)),
        },
        reply: {
          label: t('messages.menu.reply'),
          icon: 'arrow-undo-outline',
          onPress: () => composerRef.current?.startReply(messageId),
        },
        copy: {
          label: t('common.copy'),
          icon: 'copy-outline',
          onPress: () =>
            setStringAsync(message.text).then(() => showToast(t('messages.menu.copied'))),
        },
        edit: {
          label: t('common.edit'),
          icon: 'create-outline',
          requiresConnection: true,
          onPress: () => composerRef.current?.startEdit(message),
        },
        report: {
          label: t('common.report'),
          icon: 'flag-outline',
          requiresConnection: true,
          onPress: () =>
            navigation.navigate('ReportContent', { documentPath, authorId: message.senderId }),
        },
        delete: createDestructiveAction('delete', t('common.delete'), () =>
          deleteMessage({ channelId, messageId }).unwrap(),
        ),
        remove: createDestructiveAction('remove', t('common.remove'), () =>
          removeContent({ documentPath }).unwrap(),
        ),
        discard: createDestructiveAction('discard', t('messages.menu.discard'), () =>
          dispatch(discardMessage(messageId)),
        ),
      };

      dialogs.showActionSheet({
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
        actions: actionNames.filter((name) => name !== 'react').map((name) => actions[name]),
      });
    },
    [
      t,
      dispatch,
      navigation,
      dialogs,
      memberId,
      channelId,
      isClosed,
      canModerate,
      composerRef,
      toggleReaction,
      deleteMessage,
      removeContent,
    ],
  );
}
