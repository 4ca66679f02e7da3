import { createExcerpt, getChannelKind, type Message } from '@clubroom/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChannelAvatar } from '../../../components/chats/ChannelAvatar';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { HighlightedText } from '../../../components/search/HighlightedText';
import { useChannelTitle } from '../../../hooks/chats/useChannelTitle';
import { useDisplayText } from '../../../hooks/content/useMentions';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsRouteSelected } from '../../../hooks/useIsRouteSelected';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import { formatChatListDate } from '../../../utils/formatDate';
import { AttachmentLine } from './AttachmentLine';
import { useStyles } from './styles';

interface SearchResultRowProps {
  message: Message;
  query: string;
  nowMs: number;
}

export const SearchResultRow = memo(function SearchResultRow({
  message,
  query,
  nowMs,
}: SearchResultRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const channelTitle = useChannelTitle(message.channelId);
  const sender = useMemberSummary(message.senderId);
  const isOwn = useMemberId() === sender.id;
  const name = isOwn ? t('messages.you') : sender.displayName;
  // A direct chat's title already names the other member.
  const hasSenderName = isOwn || getChannelKind(message.channelId) !== 'direct';
  const text = useDisplayText(message.text);
  const target = { channelId: message.channelId, messageId: message.id };
  const isSelected = useIsRouteSelected('Conversation', target);

  return (
    <ListRow
      testID="search-result"
      leading={<ChannelAvatar channelId={message.channelId} title={channelTitle} />}
      title={
        <View style={styles.resultLine}>
          <AppText weight="semibold" numberOfLines={1} style={styles.resultText}>
            {channelTitle}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {formatChatListDate(message.createdAt, nowMs)}
          </AppText>
        </View>
      }
      subtitle={
        <>
          {(hasSenderName || text !== '') && (
            <AppText variant="small" color="textSecondary" numberOfLines={3}>
              {hasSenderName && (
                <AppText variant="small">
                  {text === '' ? name : t('chats.preview.sender', { name })}
                </AppText>
              )}
              <HighlightedText text={createExcerpt(text, query)} query={query} />
            </AppText>
          )}
          <AttachmentLine attachments={message.attachments} query={query} />
        </>
      }
      isSelected={isSelected}
      onPress={() => navigation.navigate('Conversation', target)}
    />
  );
});
