import { getDirectChannelId, getShareUrl } from '@clubroom/domain';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { ChatPreview } from '../../../src/components/chats/ChatList/ChatPreview';
import type { Chat } from '../../../src/types/Chat';
import { buildAccount } from '../../builders/account';
import { buildLastMessage } from '../../builders/channel';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('../../../src/components/common/Icon', () => ({ Icon: () => null }));

const eventUrl = getShareUrl('https://club.example.org', 'events', randomUUID());

test.each([
  { text: eventUrl, expected: 'Event' },
  { text: `Are you coming? ${eventUrl}`, expected: 'Are you coming?' },
  { text: 'https://example.org/timetable', expected: 'https://example.org/timetable' },
])('previews a message with a link as "$expected"', async ({ text, expected }) => {
  const chat = { channelId: getDirectChannelId('a', 'b'), lastMessage: buildLastMessage({ text }) };
  renderWithProviders(<ChatPreview chat={chat as Chat} />, { account: buildAccount() });
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
