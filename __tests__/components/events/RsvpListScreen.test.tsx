import { act, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { eventsApi } from '../../../src/api/events.api';
import { membersApi } from '../../../src/api/members.api';
import { RsvpListScreen } from '../../../src/screens/events/RsvpListScreen/RsvpListScreen';
import { buildEvent } from '../../builders/event';
import { buildLiveDataAction } from '../../builders/liveData';
import { buildDirectory, buildMember } from '../../builders/member';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('../../../src/hooks/useAppNavigation');
jest.mock('../../../src/components/common/Screen', () => ({
  Screen: ({ children }: PropsWithChildren) => children,
}));

test('lists every counted member, a suspended one as inactive', async () => {
  const event = buildEvent({ rsvpCounts: { going: 2, maybe: 0, no: 0 } });
  const eventId = event.id;
  const members = [
    buildMember({ displayName: 'Ada Sample' }),
    buildMember({ displayName: 'Ben Sample', status: 'inactive' }),
  ];
  const rsvps = members.map(({ id }) => ({ memberId: id }));
  const { store } = renderWithProviders(<RsvpListScreen route={{ params: { eventId } }} />);
  const { getEvent, getEventRsvps } = eventsApi.endpoints;
  // The endpoints' initial state arrives asynchronously and would replace the data below.
  await act(() => Promise.resolve());
  act(() => {
    store.dispatch(buildLiveDataAction(membersApi.endpoints.getDirectory, buildDirectory(members)));
    store.dispatch(buildLiveDataAction(getEvent, { value: event }, { eventId }));
    store.dispatch(
      buildLiveDataAction(getEventRsvps, { value: rsvps }, { eventId, status: 'going' }),
    );
  });

  expect(await screen.findByText('Going · 2')).toBeOnTheScreen();
  expect(screen.getAllByText(/Sample$/)).toHaveLength(2);
  expect(screen.getByText('Inactive')).toBeOnTheScreen();
});
