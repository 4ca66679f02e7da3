import {
  collections,
  listCommonActions,
  resolveMentions,
  REVISION_RETENTION_DAYS,
  type MessageViewer,
} from '@clubroom/domain';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { feedApi } from '../../../../api/feed.api';
import { IconButton } from '../../../../components/common/IconButton';
import { StatusText } from '../../../../components/common/StatusText';
import { createCopyAction } from '../../../../hooks/content/useContentActions';
import { useReadMemberName } from '../../../../hooks/members/useMemberNames';
import { useBackAction } from '../../../../hooks/useBackAction';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { useDialogs } from '../../../../hooks/useDialogs';
import { enqueueOperation } from '../../../../store/outbox/outboxActions';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../../../theme';
import { showErrorToast } from '../../../../utils/toast';
import type { DisplayMessage } from '../rows/ConversationRow';

interface SelectionBarProps {
  /** Oldest first. */
  messages: readonly DisplayMessage[];
  viewer: MessageViewer;
  onForward: (messages: readonly DisplayMessage[]) => void;
  onClose: () => void;
}

/** Replaces the composer while messages are selected. Back ends the selection. */
export function SelectionBar({
  messages,
  viewer,
  onForward,
  onClose,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { confirm } = useDialogs();
  const readMemberName = useReadMemberName();
  const actions = listCommonActions(messages, viewer);
  const removalName = actions.includes('remove') ? 'remove' : 'delete';

  // The selection also ends when its messages are deleted or the member loses the chat.
  const confirmationControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => confirmationControllerRef.current?.abort(), []);

  useBackAction(onClose);

  function copyMessages(): void {
    const hasSeveralSenders = new Set(messages.map(({ senderId }) => senderId)).size > 1;
    const lines = messages
      .filter(({ text }) => text !== '')
      .map(({ senderId, text }) =>
        hasSeveralSenders ? `${readMemberName(senderId)}: ${text}` : text,
      );
    createCopyAction(resolveMentions(lines.join('\n'), readMemberName)).onPress();
    onClose();
  }

  async function deleteMessages(): Promise<void> {
    confirmationControllerRef.current = new AbortController();
    const isConfirmed = await confirm({
      title: t(`messages.selection.${removalName}Title`, { count: messages.length }),
      message: t('common.revisionNotice', { dayCount: REVISION_RETENTION_DAYS }),
      confirmLabel: t(`common.${removalName}`),
      isDestructive: true,
      signal: confirmationControllerRef.current.signal,
    });
    if (!isConfirmed) return;
    for (const { id, channelId, senderId } of messages) {
      const payload = { documentPath: collections.messages.getDocumentPath(channelId, id) };
      await (senderId === viewer.memberId
        ? dispatch(enqueueOperation({ type: 'deleteContent', payload }))
        : dispatch(feedApi.endpoints.removeContent.initiate(payload)).unwrap());
    }
    onClose();
  }

  return (
    <View role="toolbar" aria-label={t('messages.selection.label')} style={styles.bar}>
      <IconButton icon="close" label={t('messages.selection.cancel')} onPress={onClose} />
      <StatusText
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.count}
      >
        {t('messages.selection.count', { count: messages.length })}
      </StatusText>
      <IconButton
        icon="trash-outline"
        label={t(`common.${removalName}`)}
        color="danger"
        disabled={!actions.includes(removalName)}
        requiresConnection
        onPress={() => deleteMessages().catch(showErrorToast)}
      />
      <IconButton
        icon="copy-outline"
        label={t('common.copy')}
        color="primaryText"
        disabled={!actions.includes('copy')}
        onPress={copyMessages}
      />
      {actions.includes('forward') && (
        <IconButton
          icon="arrow-redo-outline"
          label={t('messages.menu.forward')}
          color="primaryText"
          onPress={() => {
            onClose();
            onForward(messages);
          }}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ borderWidths, colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderTopWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  count: { flex: 1 },
}));
