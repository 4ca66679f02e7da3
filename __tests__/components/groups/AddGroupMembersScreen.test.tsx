import { act, screen } from '@testing-library/react-native';
import { membersApi } from '../../../src/api/members.api';
import { AddGroupMembersScreen } from '../../../src/screens/groups/AddGroupMembersScreen/AddGroupMembersScreen';
import { buildAccount } from '../../builders/account';
import { buildGroup } from '../../builders/group';
import { buildLiveDataAction } from '../../builders/liveData';
import { buildDirectory, buildMember } from '../../builders/member';
import { renderWithProviders } from '../../support/renderWithProviders';

const mockGroup = buildGroup({ visibility: 'hidden' });

jest.mock('../../../src/hooks/useAppNavigation');
jest.mock('../../../src/hooks/useDiscardPrompt');
jest.mock('../../../src/hooks/groups/useMemberships', () => ({
  useMemberships: () => ({ isLoading: false }),
}));
jest.mock('../../../src/components/groups/GroupAdminScreen', () => ({
  GroupAdminScreen: ({ children }) => children(mockGroup),
}));

// FlashList reports its first layout in a later frame.
beforeAll(() => jest.useFakeTimers());

it.each([
  ['a group admin only listed members', false, 1],
  ['an organization admin also unlisted members', true, 2],
])('offers %s', (_description, isOrganizationAdmin, expectedCount) => {
  const directory = buildDirectory([buildMember(), buildMember({ isUnlisted: true })]);
  const { store } = renderWithProviders(
    <AddGroupMembersScreen route={{ params: { groupId: mockGroup.id } }} />,
    { account: buildAccount({ isOrganizationAdmin }) },
  );
  act(() => void store.dispatch(buildLiveDataAction(membersApi.endpoints.getDirectory, directory)));

  expect(screen.getAllByRole('checkbox')).toHaveLength(expectedCount);
});
