import {
  collections,
  getChannelGroupId,
  listMessageActions,
  resolveMentions,
  type MessageAction,
  type MessageViewer,
  type Pin,
} from '@clubroom/domain';
import { useCallback, useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../../../context/DialogContext';
import { createCopyAction, useContentActions } from '../../../../hooks/content/useContentActions';
import type { ToggleReaction } from '../../../../hooks/content/useReactions';
import { useReadMemberName } from '../../../../hooks/members/useMemberNames';
import { useSanctionActions } from '../../../../hooks/moderation/useSanctionActions';
import { useEntryActions } from '../../../../hooks/outbox/useEntryActions';
import { useDialogs } from '../../../../hooks/useDialogs';
import { useServices } from '../../../../hooks/useServices';
import type { ComposerHandle } from '../composer/MessageComposer';
import type { Conversation } from '../ConversationContext';
import { getMessageSummary } from '../../../../utils/getContentSummary';
import { usePinActions } from '../pins/usePinActions';
import type { DisplayMessage } from '../rows/ConversationRow';
import { MessageMenuHeader } from './MessageMenuHeader';
import { MessagePreview } from './MessagePreview';

interface MessageMenuOptions extends Pick<Conversation, 'toggleReaction' | 'toggleSelection'> {
  channelId: string;
  messages: readonly DisplayMessage[];
  viewer: MessageViewer;
  pins: readonly Pin[];
  composerRef: RefObject<ComposerHandle | null>;
  onForward: (messages: readonly DisplayMessage[]) => void;
}

/** The menu and its confirmations close when the message is deleted or the chat closes. */
export function useMessageMenu({
  channelId,
  messages,
  viewer,
  pins,
  composerRef,
  toggleReaction,
  toggleSelection,
  onForward,
}: MessageMenuOptions): Conversation['openMenu'] {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const createContentActions = useContentActions();
  const createEntryActions = useEntryActions();
  const createPinActions = usePinActions(pins.length);
  const { createSanctionAction } = useSanctionActions();
  const readMemberName = useReadMemberName();
  const { linkBaseUrl } = useServices().config;

  const menuRef = useRef<{ message: DisplayMessage; controller: AbortController } | null>(null);
  useEffect(() => () => menuRef.current?.controller.abort(), [viewer.canWrite]);
  useEffect(() => {
    const menu = menuRef.current;
    if (menu?.message.deletedAt !== null) return;
    if (messages.some(({ id, deletedAt }) => id === menu.message.id && deletedAt !== null))
      menu.controller.abort();
  }, [messages]);

  return useCallback(
    (message, status, bubble) => {
      const isPinned = pins.some(({ messageId }) => messageId === message.id);
      const actionNames = listMessageActions({ ...message, isPinned }, status, viewer, Date.now());
      if (actionNames.length === 0) return;
      const messageId = message.id;
      menuRef.current = { message, controller: new AbortController() };
      const { signal } = menuRef.current.controller;
      const summary = resolveMentions(getMessageSummary(message, linkBaseUrl), readMemberName);

      const actions: Partial<Record<MessageAction, SheetAction>> = {
        ...createContentActions({
          documentPath: collections.messages.getDocumentPath(channelId, messageId),
          authorId: message.senderId,
          groupId: getChannelGroupId(channelId),
          getConfirmation: (name) => ({
            title: t(`messages.confirm.${name}.title`),
            message: t(`messages.confirm.${name}.message`, { text: summary }),
            signal,
          }),
        }),
        ...(message.outboxEntry && createEntryActions(message.outboxEntry)),
        ...createPinActions({ channelId, messageId }),
        sanction: createSanctionAction({ groupId: channelId, memberId: message.senderId }),
        copy: createCopyAction(resolveMentions(message.text, readMemberName)),
        forward: {
          label: t('messages.menu.forward'),
          icon: 'arrow-redo-outline',
          onPress: () => onForward([message]),
        },
        select: {
          label: t('messages.menu.select'),
          icon: 'checkmark-circle-outline',
          onPress: () => toggleSelection(message),
        },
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

      function renderHeader(close: () => void): ReactElement {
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
      }

      bubble?.measure((_x, _y, width) =>
        showMenu({
          signal,
          title: t('messages.row.options'),
          target: bubble,
          alignment: status === null ? 'start' : 'end',
          header: renderHeader,
          preview: <MessagePreview message={message} status={status} bubbleWidth={width} />,
          actions: actionNames.flatMap((name) => actions[name] ?? []),
        }),
      );
    },
    [
      t,
      showMenu,
      createContentActions,
      createEntryActions,
      createPinActions,
      createSanctionAction,
      readMemberName,
      linkBaseUrl,
      channelId,
      viewer,
      pins,
      composerRef,
      toggleReaction,
      toggleSelection,
      onForward,
    ],
  );
}
