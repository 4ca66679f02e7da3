import type { Account, PushTarget } from '@clubroom/domain';
import { noop } from 'es-toolkit';
import { openRoute } from '../../../src/navigations/openRoute';
import { usePushNavigation } from '../../../src/navigations/usePushNavigation';
import { createTestPushService } from '../../builders/pushService';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('../../../src/navigations/openRoute', () => ({ openRoute: jest.fn() }));

function PushNavigation() {
  usePushNavigation();
  return null;
}

function launchWithPush(target: PushTarget) {
  jest.mocked(openRoute).mockClear();
  const onOpen = (listener: (target: PushTarget) => void) => {
    listener(target);
    return noop;
  };
  renderWithProviders(<PushNavigation />, {
    account: { id: 'a' } as Account,
    services: { push: { ...createTestPushService(), onOpen } },
  });
  return jest.mocked(openRoute).mock.calls;
}

test.each([
  ['channel', 'dm_a_b', ['ChatsTab', 'Conversation', { channelId: 'dm_a_b' }]],
  ['channel', 'id', ['ChatsTab', 'Conversation', { channelId: 'id' }]],
  ['group', 'id', ['GroupsTab', 'Group', { groupId: 'id' }]],
  ['groupReports', 'id', ['GroupsTab', 'GroupReports', { groupId: 'id' }]],
  ['groupRequests', 'id', ['GroupsTab', 'GroupSettings', { groupId: 'id', tab: 'requests' }]],
  ['post', 'id', ['FeedTab', 'PostDetail', { postId: 'id' }]],
  ['event', 'id', ['EventsTab', 'EventDetail', { eventId: 'id' }]],
  ['reports', '', ['ProfileTab', 'Reports', undefined]],
  ['scheduledNews', '', ['FeedTab', 'ScheduledNews', undefined]],
  ['deletionRequests', '', ['ProfileTab', 'DeletionRequests', undefined]],
] as const)('a push for %s %s opens its screen', (type, id, expectedRoute) => {
  expect(launchWithPush({ type, id })).toEqual([expectedRoute]);
});

test("a push for another member's direct chat opens nothing", () => {
  expect(launchWithPush({ type: 'channel', id: 'dm_b_c' })).toEqual([]);
});
