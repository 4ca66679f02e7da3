import type { MessageViewer } from '@clubroom/domain';
import { useNavigation } from '@react-navigation/native';
import { useMessageMenu } from '../../../src/screens/chats/ConversationScreen/menu/useMessageMenu';
import { buildMessage } from '../../builders/message';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('@react-navigation/native', () => ({ useNavigation: jest.fn() }));

test('`openMenu`, on which every row depends, keeps its identity when `navigation` and `messages` change', () => {
  jest.mocked(useNavigation).mockImplementation(() => ({ navigate: jest.fn() }));
  const options = {
    channelId: 'channel',
    viewer: { canWrite: true } as MessageViewer,
    pins: [],
    composerRef: { current: null },
    toggleReaction: jest.fn(),
    toggleSelection: jest.fn(),
    onForward: jest.fn(),
  };
  const recordResult = jest.fn<void, [unknown]>();
  function Menu() {
    recordResult(useMessageMenu({ ...options, messages: [buildMessage()] }));
    return null;
  }

  renderWithProviders(<Menu />).rerender(<Menu />);
  expect(recordResult).toHaveBeenCalledTimes(2);
  expect(new Set(recordResult.mock.calls.flat()).size).toBe(1);
});
