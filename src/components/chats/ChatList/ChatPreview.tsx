import {
  extractShareTargets,
  getChannelKind,
  summarizeMessage,
  type Attachment,
  type LastMessage,
  type MessageSummary,
} from '@clubroom/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockedMemberIds } from '../../../hooks/chats/useBlockedMemberIds';
import { useDisplayText } from '../../../hooks/content/useMentions';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { EMPTY_DRAFT, selectDraft } from '../../../reducers/drafts.reducer';
import type { Chat } from '../../../types/Chat';
import type { IconName } from '../../../types/icon';
import { getShortName } from '../../../utils/members/getShortName';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';

const ATTACHMENT_ICONS: Record<Attachment['kind'], IconName> = {
  voice: 'mic',
  photo: 'image',
  video: 'videocam',
  file: 'document-text',
};

function IconText({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <>
      <Icon name={icon} size="xs" color="textSecondary" /> {text}
    </>
  );
}

function SummaryText({ summary }: { summary: MessageSummary }): ReactNode {
  const { t } = useTranslation();
  const { attachment } = summary;
  const { linkBaseUrl } = useServices().config;
  const {
    targets: [target],
    remainingText,
  } = extractShareTargets(summary.text, linkBaseUrl);
  const text = useDisplayText(remainingText);
  if (attachment) {
    const { kind, fileName } = attachment;
    const name = kind === 'file' ? fileName : t(`media.kinds.${kind}`);
    return <IconText icon={ATTACHMENT_ICONS[kind]} text={text || name} />;
  }
  if (!target) return text;
  return <IconText icon="link" text={text || t(`messages.links.kinds.${target.collection}`)} />;
}

function MessageText({
  channelId,
  message,
}: {
  channelId: string;
  message: LastMessage;
}): ReactNode {
  const { t } = useTranslation();
  const isOwn = message.senderId === useMemberId();
  const sender = useMemberSummary(message.senderId);
  const isSenderBlocked = useBlockedMemberIds().has(message.senderId);
  const isDirect = getChannelKind(channelId) === 'direct';
  if (message.isJoinNotice) {
    if (isDirect) return t('chats.preview.accountMoved');
    return isOwn
      ? t('chats.preview.ownJoin')
      : t('chats.preview.join', { name: sender.displayName });
  }
  if (!isDirect && isSenderBlocked) return t('messages.row.blocked');
  return (
    <>
      {isOwn && t('chats.preview.own')}
      {!isOwn &&
        !isDirect &&
        sender.status !== 'loading' &&
        t('chats.preview.sender', { name: getShortName(sender) })}
      <SummaryText summary={message} />
    </>
  );
}

export function ChatPreview({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const { channelId, lastMessage } = chat;
  // The draft is omitted while its composer is visible, so that typing and sending render no row.
  const draft = useAppSelector((state) =>
    state.chats.visibleChannelIds.includes(channelId) ? EMPTY_DRAFT : selectDraft(state, channelId),
  );

  function renderText(): ReactNode {
    const draftSummary = summarizeMessage(draft);
    if (draftSummary.text !== '' || draftSummary.attachment !== null) {
      return (
        <>
          <AppText variant="small" weight="semibold" color="accentText">
            {t('chats.preview.draft')}
          </AppText>
          <SummaryText summary={draftSummary} />
        </>
      );
    }
    if (lastMessage === null) return t('chats.preview.noMessages');
    return <MessageText channelId={channelId} message={lastMessage} />;
  }

  return (
    <AppText variant="small" color="textSecondary" numberOfLines={1}>
      {renderText()}
    </AppText>
  );
}
