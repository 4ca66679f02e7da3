import { DAY_MS } from '@clubroom/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { dismissalsApi } from '../../../src/api/dismissals.api';
import { membersApi } from '../../../src/api/members.api';
import { NewMembersStrip } from '../../../src/screens/feed/FeedScreen/NewMembersStrip';
import type { AppServices } from '../../../src/services/AppServices';
import { buildAccount } from '../../builders/account';
import { buildLiveDataAction } from '../../builders/liveData';
import { buildDirectory, buildMember } from '../../builders/member';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('../../../src/hooks/useAppNavigation');
jest.mock('../../../src/utils/toast');

const account = buildAccount();
const getTimestampDaysAgo = (dayCount: number) => Date.now() - dayCount * DAY_MS;
const directory = buildDirectory([
  buildMember({ displayName: 'Earl Earlier', joinedAt: getTimestampDaysAgo(20) }),
  buildMember({ displayName: 'Lena Latest', joinedAt: getTimestampDaysAgo(1) }),
  buildMember({ joinedAt: getTimestampDaysAgo(91) }),
  buildMember({ joinedAt: getTimestampDaysAgo(-10) }),
  buildMember({ joinedAt: Date.now(), id: account.id }),
  buildMember({ joinedAt: Date.now(), isUnlisted: true }),
  buildMember({ joinedAt: Date.now(), status: 'inactive' }),
]);
const listNames = () =>
  screen.queryAllByRole('link').flatMap(({ props }) => props.accessibilityLabel ?? []);

async function renderStrip(dismissedAt: number) {
  const durableStorage = { read: async () => ({ dismissedAt }), write: jest.fn() };
  const services = { durableStorage } as Partial<AppServices>;
  const { store } = renderWithProviders(<NewMembersStrip />, { account, services });
  await act(async () => {
    store.dispatch(buildLiveDataAction(membersApi.endpoints.getDirectory, directory));
    await store.dispatch(
      dismissalsApi.endpoints.getDismissal.initiate({ memberId: account.id, id: 'newMembers' }),
    );
  });
  return durableStorage;
}

it('lists the other listed new members, newest first, until it is dismissed', async () => {
  const { write } = await renderStrip(0);
  expect(listNames()).toEqual(['Lena Latest', 'Earl Earlier']);

  fireEvent.press(screen.getByRole('button', { name: 'Hide new members' }));

  await waitFor(() => expect(listNames()).toEqual([]));
  expect(write).toHaveBeenCalledWith(account.id, 'dismissals', 'newMembers', {
    dismissedAt: expect.any(Number),
  });
});

it.each([
  [6, []],
  [8, ['Lena Latest']],
])('%i days after a dismissal lists %j', async (dayCount, expected) => {
  await renderStrip(getTimestampDaysAgo(dayCount));

  expect(listNames()).toEqual(expected);
});
