import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { messagesApi } from '../../../api/messages.api';
import { ChatOptionRow } from '../../../components/chats/ChatOptionRow';
import { ActionBar } from '../../../components/common/ActionBar';
import { AppList } from '../../../components/common/AppList';
import { AppText } from '../../../components/common/AppText';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { SearchField } from '../../../components/common/SearchField';
import { SelectionMark } from '../../../components/common/SelectionMark';
import type { ChatOption } from '../../../hooks/chats/useChatOptions';
import { useSearchListProps } from '../../../hooks/search/useSearchListProps';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSubscription } from '../../../hooks/useSubscription';
import { forwardMessage, type ForwardedMessage } from '../../../store/outbox/forwardMessage';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';
import { showErrorToast, showToast } from '../../../utils/toast';
import { useChatSelection } from './useChatSelection';
import { useForwardOptions } from './useForwardOptions';

interface DeletionObserverProps {
  message: ForwardedMessage;
  onDeleted: (messageId: string) => void;
}

function DeletionObserver({ message, onDeleted }: DeletionObserverProps): null {
  const { channelId, id: messageId } = message;
  const { value } = useSubscription(messagesApi.endpoints.getMessage, { channelId, messageId });
  const isDeleted = Boolean(value?.deletedAt);
  useEffect(() => {
    if (isDeleted) onDeleted(messageId);
  }, [isDeleted, messageId, onDeleted]);
  return null;
}

/** `messages` are oldest first, and arrive in that order. */
export function ForwardScreen({
  route,
}: ScreenProps<{ messages: readonly ForwardedMessage[] }>): ReactElement {
  const [messages, setMessages] = useState(route.params.messages);
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [query, setQuery] = useState('');
  const { selectedChats, isChecking, toggleChat } = useChatSelection();
  const [isQueuing, setIsQueuing] = useState(false);
  // If the device's storage fails midway, Send again queues only the remainder.
  const queuedKeysRef = useRef(new Set<string>());
  const options = useForwardOptions(query);
  const listProps = useSearchListProps<ChatOption>(query);
  const names = selectedChats.map(({ title }) => title).join(', ');

  const omitMessage = useCallback(
    (messageId: string) => setMessages((current) => current.filter(({ id }) => id !== messageId)),
    [],
  );
  const shouldClose = messages.length === 0 && !isQueuing;
  useEffect(() => {
    if (!shouldClose) return;
    showErrorToast({ code: 'forward_unavailable' });
    navigation.goBack();
  }, [navigation, shouldClose]);

  async function queueForwards(): Promise<void> {
    setIsQueuing(true);
    try {
      for (const { id: channelId } of selectedChats) {
        for (const message of messages) {
          const key = `${channelId}/${message.id}`;
          if (!queuedKeysRef.current.has(key)) await dispatch(forwardMessage(message, channelId));
          queuedKeysRef.current.add(key);
        }
      }
      showToast(
        t(isOnline ? 'messages.forward.queued' : 'messages.forward.queuedOffline', { names }),
      );
      navigation.goBack();
    } catch (error) {
      setIsQueuing(false);
      showErrorToast(error);
    }
  }

  function renderOption({ item: chat }: { item: ChatOption }): ReactElement {
    const isChecked = selectedChats.some(({ id }) => id === chat.id);
    return (
      <ChatOptionRow
        role="checkbox"
        aria-checked={isChecked}
        option={chat}
        query={query}
        trailing={<SelectionMark shape="circle" isChecked={isChecked} />}
        onPress={() => toggleChat(chat)}
      />
    );
  }

  return (
    <Screen
      title={t('messages.forward.title', { count: messages.length })}
      background="surface"
      offlineMessage={t('messages.offlineBanner')}
      footer={
        selectedChats.length > 0 && (
          <ActionBar>
            <View style={styles.footer}>
              <AppText
                variant="small"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.names}
              >
                {names}
              </AppText>
              <Button
                label={t('common.send')}
                disabled={isQueuing}
                isLoading={isChecking}
                onPress={queueForwards}
              />
            </View>
          </ActionBar>
        )
      }
    >
      {messages.map((message) => (
        <DeletionObserver key={message.id} message={message} onDeleted={omitMessage} />
      ))}
      <SearchField label={t('messages.forward.search')} value={query} onChangeText={setQuery} />
      <AsyncContent
        result={options}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('messages.forward.emptyTitle')}
            message={t('messages.forward.emptyMessage')}
          />
        }
      >
        {(data) => (
          <AppList
            {...listProps}
            data={data}
            keyExtractor={({ id }) => id}
            renderItem={renderOption}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  names: { flex: 1 },
}));
