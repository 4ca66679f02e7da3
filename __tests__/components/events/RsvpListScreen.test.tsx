import { DEFAULT_RSVP_SETTINGS } from '@clubroom/domain';
import { act, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Text } from 'react-native';
import { eventsApi } from '../../../src/api/events.api';
import { membersApi } from '../../../src/api/members.api';
import { rsvpsApi } from '../../../src/api/rsvps.api';
import { useFirstAttendeeIds } from '../../../src/hooks/rsvps/useFirstAttendees';
import { RsvpListScreen } from '../../../src/screens/events/RsvpListScreen/RsvpListScreen';
import { buildAccount } from '../../builders/account';
import { buildEvent } from '../../builders/event';
import { buildLiveDataAction } from '../../builders/liveData';
import { buildDirectory, buildMember } from '../../builders/member';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('../../../src/hooks/useAppNavigation');
jest.mock('../../../src/components/common/Screen', () => ({
  Screen: ({ children }: PropsWithChildren) => children,
}));

test('lists guests and an inactive member, and counts the RSVPs that only admins see', async () => {
  const event = buildEvent({ rsvpCounts: { going: 3, maybe: 0, no: 0 } });
  const eventId = event.id;
  const members = [
    buildMember({ displayName: 'Ada Sample' }),
    buildMember({ displayName: 'Ben Sample', status: 'inactive' }),
  ];
  const rsvps = members.map(({ id }, index) => ({
    memberId: id,
    status: 'going',
    guestCount: index,
  }));
  const { store } = renderWithProviders(<RsvpListScreen route={{ params: { eventId } }} />, {
    account: buildAccount(),
  });
  // The endpoints' initial state arrives asynchronously and would replace the data below.
  await act(() => Promise.resolve());
  await act(async () => {
    store.dispatch(buildLiveDataAction(membersApi.endpoints.getDirectory, buildDirectory(members)));
    store.dispatch(
      buildLiveDataAction(eventsApi.endpoints.getEvent, { value: event }, { eventId }),
    );
  });
  await screen.findByPlaceholderText(/Search/);
  await act(() => Promise.resolve());
  act(() => {
    store.dispatch(
      buildLiveDataAction(
        rsvpsApi.endpoints.listRsvps,
        { value: rsvps },
        { eventId, groupId: null },
      ),
    );
  });

  expect(await screen.findAllByText(/Sample$/)).toHaveLength(2);
  for (const text of [
    'Inactive',
    'With 1 guest',
    '1 guest is coming too.',
    '1 earlier answer is visible to admins only.',
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('with a capacity, the first attendees come from the allocations alone', async () => {
  const event = buildEvent({ rsvpSettings: { ...DEFAULT_RSVP_SETTINGS, capacity: 1 } });
  const allocations = [1, 0].map((seatCount) => ({ memberId: buildMember().id, seatCount }));
  function AttendeeIds() {
    return <Text>{useFirstAttendeeIds(event, 4).join()}</Text>;
  }
  const { store } = renderWithProviders(<AttendeeIds />, {
    account: buildAccount(),
  });
  await act(() => Promise.resolve());
  await act(async () => {
    store.dispatch(
      buildLiveDataAction(
        rsvpsApi.endpoints.listAllocations,
        { value: allocations },
        { eventId: event.id, groupId: null, maxCount: 4 },
      ),
    );
  });

  expect(await screen.findByText(allocations[0]!.memberId)).toBeOnTheScreen();
});
