import type { Pin } from '@clubroom/domain';
import { act, screen } from '@testing-library/react-native';
import { messagesApi } from '../../../src/api/messages.api';
import {
  ConversationContext,
  type Conversation,
} from '../../../src/screens/chats/ConversationScreen/ConversationContext';
import { PinBar } from '../../../src/screens/chats/ConversationScreen/pins/PinBar';
import { buildAccount } from '../../builders/account';
import { buildLiveDataAction } from '../../builders/liveData';
import { buildMessage } from '../../builders/message';
import { renderWithProviders } from '../../support/renderWithProviders';

const [channelId, messageId] = ['mp_chat', 'message'];

test.each([
  { description: 'omits cached text online', isOnline: true, isStale: true, isShown: false },
  { description: 'shows cached text offline', isOnline: false, isStale: true, isShown: true },
  { description: 'shows confirmed text', isOnline: true, isStale: false, isShown: true },
])('the pin of a message outside the list $description', async ({ isOnline, isStale, isShown }) => {
  const conversation: Partial<Conversation> = { collapsedMemberIds: new Set() };
  const { store } = renderWithProviders(
    <ConversationContext value={conversation as Conversation}>
      <PinBar channelId={channelId} pins={[{ messageId } as Pin]} />
    </ConversationContext>,
    { account: buildAccount(), isOnline },
  );
  const action = buildLiveDataAction(
    messagesApi.endpoints.getMessage,
    { value: buildMessage({ id: messageId, channelId, text: 'Gate code 1234' }), isStale },
    { channelId, messageId },
  );

  await act(async () => undefined);
  await act(async () => store.dispatch(action));

  expect(screen.queryByText('Gate code 1234') !== null).toBe(isShown);
});
