import { getDirectChannelId, type Account } from '@clubroom/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { once } from 'es-toolkit';
import { Text } from 'react-native';
import { chatsApi } from '../../../src/api/chats.api';
import { ChatList } from '../../../src/components/chats/ChatList/ChatList';
import { ChatRow } from '../../../src/components/chats/ChatList/ChatRow';
import { mutesChecked } from '../../../src/reducers/chats.reducer';
import { buildChannel } from '../../builders/channel';
import { buildLiveDataAction } from '../../builders/liveData';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('@react-navigation/native', () => ({
  useNavigation: jest.fn(),
  useScrollToTop: jest.fn(),
}));
jest.mock('../../../src/components/chats/ChatList/ChatRow', () => ({ ChatRow: jest.fn() }));
jest.mock('../../../src/hooks/chats/usePrefetchUnreadChats', () => ({
  usePrefetchUnreadChats: jest.fn(),
}));
jest.mock('../../../src/hooks/groups/useMyGroups', () => ({ useMyGroups: () => ({ value: [] }) }));

/** Longer than React's time slice, after which an interruptible render yields. */
const SLOW_RENDER_MS = 20;

const [oldChannelId, newChannelId] = [getDirectChannelId('a', 'b'), getDirectChannelId('a', 'c')];

function createChannelsAction(...ids: string[]) {
  const value = ids.map((id) => buildChannel({ id }));
  return buildLiveDataAction(chatsApi.endpoints.listChannels, { value });
}

test('lists a new chat although the store changes while its row renders', async () => {
  const { store } = renderWithProviders(<ChatList isArchived={false} empty={null} />, {
    account: {
      id: 'a',
      groupIds: [],
      groupJoinTimes: {},
      chatHistoryStarts: {},
    } as unknown as Account,
  });
  const interruptRender = once(() => {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, SLOW_RENDER_MS);
    queueMicrotask(() => store.dispatch(mutesChecked(1)));
  });
  jest.mocked(ChatRow).mockImplementation(({ chat }) => {
    if (chat.channelId === newChannelId) interruptRender();
    return <Text>{chat.channelId}</Text>;
  });
  await act(async () => {
    store.dispatch(buildLiveDataAction(chatsApi.endpoints.listChatPrefs, { value: [] }));
    store.dispatch(createChannelsAction(oldChannelId));
  });
  await screen.findByText(oldChannelId);

  // `act` disables time slicing, so the dispatch runs inside `waitFor`.
  const addChat = once(() => store.dispatch(createChannelsAction(newChannelId, oldChannelId)));
  await waitFor(() => {
    addChat();
    expect(screen.getByText(newChannelId)).toBeOnTheScreen();
  });
  expect(screen.getByText(oldChannelId)).toBeOnTheScreen();
});
