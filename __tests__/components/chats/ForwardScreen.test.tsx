import { act } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { messagesApi } from '../../../src/api/messages.api';
import { ForwardScreen } from '../../../src/screens/chats/ForwardScreen/ForwardScreen';
import { buildAccount } from '../../builders/account';
import { buildLiveDataAction } from '../../builders/liveData';
import { renderWithProviders } from '../../support/renderWithProviders';

const mockNavigation = { goBack: jest.fn() };

jest.mock('../../../src/components/common/Screen', () => ({
  Screen: ({ children }: PropsWithChildren) => children,
}));
jest.mock('../../../src/hooks/useAppNavigation', () => ({
  useAppNavigation: () => mockNavigation,
}));
jest.mock('../../../src/screens/chats/ForwardScreen/useForwardOptions', () => ({
  useForwardOptions: () => ({ value: [], error: null }),
}));
jest.mock('../../../src/utils/toast');

test('closes when the last of its messages is deleted', async () => {
  const channelId = 'mp_chat';
  const messages = ['first', 'second'].map((id) => ({ id, channelId, text: id, attachments: [] }));
  const { store } = renderWithProviders(<ForwardScreen route={{ params: { messages } }} />, {
    account: buildAccount(),
  });
  const deleteMessage = (messageId: string) =>
    act(async () =>
      store.dispatch(
        buildLiveDataAction(
          messagesApi.endpoints.getMessage,
          { value: { deletedAt: 1 } },
          { channelId, messageId },
        ),
      ),
    );
  await act(async () => undefined);

  await deleteMessage('first');
  expect(mockNavigation.goBack).not.toHaveBeenCalled();
  await deleteMessage('second');
  expect(mockNavigation.goBack).toHaveBeenCalledTimes(1);
});
