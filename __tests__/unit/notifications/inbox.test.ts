import { DAY_MS, listVisibleInboxEntries, type InboxEntry } from '@clubroom/domain';
import { buildAccount } from '../../builders/account';
import { buildInboxEntry } from '../../builders/inboxEntry';

const NOW_MS = Date.now();
const account = buildAccount({
  groupIds: ['joined', 'moderated'],
  moderatorGroupIds: ['moderated'],
  chatHistoryStarts: { joined: NOW_MS - DAY_MS },
});

function listVisibleEntries(overrides: Partial<InboxEntry>) {
  return listVisibleInboxEntries(
    [buildInboxEntry(overrides)],
    account,
    new Set(['blocked']),
    NOW_MS,
  );
}

test.each<[Partial<InboxEntry>, boolean]>([
  [{ createdAt: NOW_MS - 89 * DAY_MS }, true],
  [{ createdAt: NOW_MS - 90 * DAY_MS }, false],
  [{ groupId: 'joined', requiredRole: 'member' }, true],
  [{ groupId: 'left', requiredRole: 'member' }, false],
  [{ groupId: 'left', requiredRole: null }, true],
  [{ groupId: 'moderated', requiredRole: 'moderator' }, true],
  [{ groupId: 'joined', requiredRole: 'moderator' }, false],
  [{ groupId: 'moderated', requiredRole: 'admin' }, false],
  [{ requiredRole: 'organizationAdmin' }, false],
  [{ target: { type: 'channel', id: 'joined' } }, true],
  [{ target: { type: 'channel', id: 'joined' }, createdAt: NOW_MS - 2 * DAY_MS }, false],
  [{ target: { type: 'channel', id: 'mp_left' } }, false],
  [{ actorIds: ['blocked'] }, false],
])(
  'case %#: an entry is visible only before its expiry and with access',
  (overrides, isVisible) => {
    expect(listVisibleEntries(overrides)).toHaveLength(Number(isVisible));
  },
);

test('a grouped entry omits its blocked actors', () => {
  expect(listVisibleEntries({ actorIds: ['other', 'blocked'] })).toMatchObject([
    { actorIds: ['other'] },
  ]);
});
