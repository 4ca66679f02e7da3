import { getDirectChannelId } from '@clubroom/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { messagesApi } from '../../../src/api/messages.api';
import { ForwardScreen } from '../../../src/screens/chats/ForwardScreen/ForwardScreen';
import { useForwardOptions } from '../../../src/screens/chats/ForwardScreen/useForwardOptions';
import { invokeCallable } from '../../../src/services/firebase/invokeCallable';
import { showToast } from '../../../src/utils/toast';
import { buildAccount } from '../../builders/account';
import { buildLiveDataAction } from '../../builders/liveData';
import { renderWithProviders } from '../../support/renderWithProviders';

const mockNavigation = { goBack: jest.fn() };

jest.mock('../../../src/components/common/Screen', () => ({
  Screen: ({ children, footer }: PropsWithChildren<{ footer: ReactNode }>) => (
    <>
      {children}
      {footer}
    </>
  ),
}));
jest.mock('../../../src/hooks/useAppNavigation', () => ({
  useAppNavigation: () => mockNavigation,
}));
jest.mock('../../../src/screens/chats/ForwardScreen/useForwardOptions', () => ({
  useForwardOptions: jest.fn(() => ({ value: [], error: null })),
}));
jest.mock('../../../src/services/firebase/invokeCallable');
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

describe('a member without a chat so far', () => {
  /** Returns the function that settles the request for the member's permission. */
  async function selectNewChat() {
    const account = buildAccount();
    const chat = { id: getDirectChannelId(account.id, crypto.randomUUID()), title: 'Ben Sample' };
    jest.mocked(useForwardOptions).mockReturnValue({ value: [chat], error: null } as never);
    let resolveRequest: (response: never) => void;
    jest
      .mocked(invokeCallable)
      .mockReturnValue(new Promise((resolve) => (resolveRequest = resolve)));
    const messages = [{ id: 'first', channelId: 'mp_chat', text: 'Hello', attachments: [] }];
    renderWithProviders(<ForwardScreen route={{ params: { messages } }} />, {
      account,
      services: { firebase: {} as never },
    });
    await act(async () => fireEvent.press(screen.getByRole('checkbox')));
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    return (getResponse: () => unknown) => act(async () => resolveRequest(getResponse() as never));
  }

  test('is deselected with the reason if they refuse new chats', async () => {
    const settleRequest = await selectNewChat();
    await settleRequest(() => ({ isAllowed: false }));
    expect(screen.getByRole('checkbox')).not.toBeChecked();
    expect(showToast).toHaveBeenLastCalledWith(expect.stringContaining('Ben Sample only accepts'));
  });

  test.each([
    ['they accept new chats', () => ({ isAllowed: true })],
    ['the request fails', () => Promise.reject({ code: 'functions/unavailable' })],
  ])('stays selected if %s', async (_description, getResponse) => {
    const settleRequest = await selectNewChat();
    await settleRequest(getResponse);
    expect(screen.getByRole('checkbox')).toBeChecked();
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });
});
