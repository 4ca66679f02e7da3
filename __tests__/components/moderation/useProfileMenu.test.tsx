import type { GroupMembership } from '@clubroom/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { groupsApi } from '../../../src/api/groups.api';
import { membershipsApi } from '../../../src/api/memberships.api';
import { IconButton } from '../../../src/components/common/IconButton';
import { SanctionContext } from '../../../src/context/SanctionContext';
import { useProfileMenu } from '../../../src/screens/members/MemberProfileScreen/useProfileMenu';
import type { MemberSummary } from '../../../src/types/MemberSummary';
import { buildAccount } from '../../builders/account';
import { buildGroup, buildMembership } from '../../builders/group';
import { buildLiveDataAction } from '../../builders/liveData';
import { pressDialogButton } from '../../support/pressDialogButton';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('../../../src/hooks/useAppNavigation', () => ({ useAppNavigation: () => ({}) }));
jest.mock('../../../src/hooks/members/useMemberDetails', () => ({
  useMemberDetails: () => ({ value: { groupIds: ['Choir', 'Chess', 'Garden'] } }),
}));

const member = { id: 'sam', displayName: 'Sam', status: 'active' } as MemberSummary;
const groupIds = ['Choir', 'Chess', 'Garden'];
const openSheet = jest.fn();

afterEach(() => {
  openSheet.mockReset();
});

function MenuButton() {
  return <IconButton {...useProfileMenu(member)} />;
}

/** The viewer moderates Choir and Chess. Undefined `memberships` have not loaded. */
async function openMenu(memberships?: Partial<GroupMembership>[]) {
  const { store } = renderWithProviders(
    <SanctionContext value={openSheet}>
      <MenuButton />
    </SanctionContext>,
    { account: buildAccount({ groupIds, moderatorGroupIds: ['Choir', 'Chess'] }) },
  );
  await act(async () => undefined);
  await act(async () => {
    const groups = groupIds.map((id) => buildGroup({ id, name: id }));
    store.dispatch(buildLiveDataAction(groupsApi.endpoints.getJoinedGroups, { value: groups }));
    store.dispatch(
      buildLiveDataAction(
        membershipsApi.endpoints.getSharedMemberships,
        { value: memberships?.map(buildMembership) },
        { otherMemberId: member.id },
      ),
    );
  });
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'More options' })));
}

test('asks for one of several moderated groups, also before the memberships have loaded', async () => {
  await openMenu();
  await pressDialogButton(/Warn, pause or ban/);
  expect(screen.queryByText('Garden')).toBeNull();
  await pressDialogButton(/Choir/);
  expect(openSheet.mock.calls).toEqual([[{ groupId: 'Choir', memberId: member.id }]]);
});

test('omits a group in which the member is an admin', async () => {
  await openMenu([{ groupId: 'Choir', role: 'admin' }, { groupId: 'Chess' }]);
  await pressDialogButton(/Warn, pause or ban/);
  expect(openSheet.mock.calls).toEqual([[{ groupId: 'Chess', memberId: member.id }]]);
});
