import { getShareUrl } from '@clubroom/domain';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { MessagePreview } from '../../../src/screens/chats/ConversationScreen/menu/MessagePreview';
import { buildAccount } from '../../builders/account';
import { buildMessage } from '../../builders/message';
import { renderWithProviders } from '../../support/renderWithProviders';

const eventUrl = getShareUrl('https://club.example.org', 'events', randomUUID());

test.each([
  { text: eventUrl, expected: 'Event' },
  { text: `Come along! ${eventUrl}`, expected: 'Come along!' },
])('shows a shared link as "$expected", without its URL', ({ text, expected }) => {
  renderWithProviders(
    <MessagePreview message={buildMessage({ text })} status={null} bubbleWidth={200} />,
    { account: buildAccount() },
  );
  expect(screen.getByText(expected, { exact: false })).toBeOnTheScreen();
  expect(screen.queryByText(eventUrl, { exact: false })).toBeNull();
});
