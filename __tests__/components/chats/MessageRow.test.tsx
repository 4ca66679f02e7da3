import type { Message } from '@clubroom/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  ConversationContext,
  type Conversation,
} from '../../../src/screens/chats/ConversationScreen/ConversationContext';
import { MessageRow } from '../../../src/screens/chats/ConversationScreen/rows/MessageRow';
import { buildMessage } from '../../builders/message';
import { renderWithProviders } from '../../support/renderWithProviders';

function renderRow(fields: Partial<Message>, overrides: Partial<Conversation> = {}) {
  const message = buildMessage(fields);
  const conversation: Conversation = {
    memberId: 'me',
    isDirect: true,
    isClosed: false,
    isReactionAllowed: true,
    collapsedMemberIds: new Set(),
    selectedIds: [],
    showMessage: jest.fn(),
    openMenu: jest.fn(),
    startReply: jest.fn(),
    setTouchedRow: jest.fn(),
    toggleReaction: jest.fn(),
    toggleSelection: jest.fn(),
    ...overrides,
  };
  renderWithProviders(
    <ConversationContext value={conversation}>
      <MessageRow message={message} status={null} isFirstInRun isMarked={false} />
    </ConversationContext>,
  );
  return { message, ...conversation };
}

test('the long press and the reply swipe are accessibility actions', () => {
  const { message, openMenu, startReply } = renderRow({ text: 'Hello' });
  const text = screen.getByText(/Hello/);
  for (const { name } of text.props.accessibilityActions as { name: string }[])
    fireEvent(text, 'accessibilityAction', { nativeEvent: { actionName: name } });

  expect(openMenu).toHaveBeenCalledTimes(1);
  expect(startReply).toHaveBeenCalledWith(message.id);
});

test('a closed chat offers no reply action', () => {
  renderRow({ text: 'Hello' }, { isClosed: true });
  expect(screen.getByText(/Hello/).props.accessibilityActions).toMatchObject([
    { name: 'longpress' },
  ]);
});

test('a phone number dials, and a file name is no link', () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderRow({ text: 'Call +44 20 7946 0958 or see Agenda.zip' });
  fireEvent.press(screen.getByRole('link'));
  expect(openURL.mock.calls).toEqual([['tel:+442079460958']]);
});
