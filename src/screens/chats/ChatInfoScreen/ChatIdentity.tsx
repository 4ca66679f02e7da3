import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { chatsApi } from '../../../api/chats.api';
import { ChannelAvatar } from '../../../components/chats/ChannelAvatar';
import { ChatNameSheet } from '../../../components/chats/ChatNameSheet';
import { ParticipantAvatarStack } from '../../../components/chats/MultiChatAvatar';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { useChannelSubtitle } from '../../../hooks/chats/useChannelSubtitle';
import { useChannelTitle } from '../../../hooks/chats/useChannelTitle';
import { useMultiChat } from '../../../hooks/chats/useMultiChat';
import { useStyles } from './styles';

function RenameButton({
  channelId,
  storedName,
}: {
  channelId: string;
  storedName?: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [renameChat] = chatsApi.useRenameChatMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t(storedName ? 'multiChats.name.change' : 'multiChats.name.add');
  return (
    <>
      <Button
        label={label}
        icon="pencil"
        variant="secondary"
        isCompact
        requiresConnection
        onPress={() => setIsSheetVisible(true)}
        style={styles.nameButton}
      />
      <ChatNameSheet
        isVisible={isSheetVisible}
        title={label}
        storedName={storedName}
        submitLabel={t('common.save')}
        onSubmit={(name) => renameChat({ channelId, name }).unwrap()}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function ChatIdentity({ channelId }: { channelId: string }): ReactElement {
  const styles = useStyles();
  const title = useChannelTitle(channelId);
  const subtitle = useChannelSubtitle(channelId);
  const chat = useMultiChat(channelId);
  return (
    <View style={styles.identity}>
      {chat ? (
        <ParticipantAvatarStack
          channelId={channelId}
          maxCount={4}
          size="lg"
          background="background"
        />
      ) : (
        <ChannelAvatar channelId={channelId} title={title} size="xl" />
      )}
      <AppText variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText variant="small" color="textSecondary" isCentered>
        {subtitle}
      </AppText>
      {chat && <RenameButton channelId={channelId} storedName={chat.name} />}
    </View>
  );
}
