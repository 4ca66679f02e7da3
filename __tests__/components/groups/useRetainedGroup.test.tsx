import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { groupsApi } from '../../../src/api/groups.api';
import { accountChanged } from '../../../src/reducers/session.reducer';
import { useRetainedGroup } from '../../../src/screens/groups/GroupScreen/useRetainedGroup';
import { buildAccount } from '../../builders/account';
import { buildGroup } from '../../builders/group';
import { buildLiveDataAction } from '../../builders/liveData';
import { renderWithProviders } from '../../support/renderWithProviders';

function GroupName({ groupId }: { groupId: string }) {
  return <Text>{useRetainedGroup(groupId).value?.name ?? 'none'}</Text>;
}

test.each([
  ['request', 'Choir'],
  ['hidden', 'none'],
] as const)('a %s group that reloads after leaving shows as "%s"', async (visibility, expected) => {
  const group = buildGroup({ name: 'Choir', visibility });
  const groupId = group.id;
  const account = buildAccount({ groupIds: [groupId] });
  const { store } = renderWithProviders(<GroupName groupId={groupId} />, { account });
  // The query's initial null result would replace the data.
  await act(async () => undefined);
  await act(async () => {
    store.dispatch(buildLiveDataAction(groupsApi.endpoints.getJoinedGroups, { value: [group] }));
  });
  expect(screen.getByText('Choir')).toBeOnTheScreen();

  await act(async () => {
    const value = { ...account, groupIds: [] };
    store.dispatch(accountChanged({ value, isStale: false, error: null }));
  });
  expect(screen.getByText(expected)).toBeOnTheScreen();

  await act(async () => {
    store.dispatch(buildLiveDataAction(groupsApi.endpoints.getGroup, { value: null }, { groupId }));
  });
  expect(screen.getByText('none')).toBeOnTheScreen();
});
