import { DAY_MS, HOUR_MS } from '@clubroom/domain';
import { act } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { eventsApi, NEXT_EVENT_COUNT } from '../../../src/api/events.api';
import { EventCard } from '../../../src/components/events/EventCard';
import { NextEventCard } from '../../../src/screens/feed/FeedScreen/NextEventCard';
import { buildAccount } from '../../builders/account';
import { buildEvent } from '../../builders/event';
import { buildLiveDataAction } from '../../builders/liveData';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('../../../src/components/events/EventCard', () => ({ EventCard: jest.fn(() => null) }));
jest.mock('../../../src/hooks/useNow', () => ({ useNow: () => 0 }));
jest.mock('../../../src/hooks/rsvps/useOwnRsvp', () => ({
  useOwnRsvp: ({ id }: { id: string }) => (id.startsWith('declined') ? { status: 'no' } : null),
}));

test('shows a later scheduled event if the member has declined all of the first query', async () => {
  const ids = [...range(NEXT_EVENT_COUNT).map((index) => `declined${index}`), 'cancelled', 'open'];
  const events = ids.map((id, index) => {
    const startsAt = (index + 1) * DAY_MS;
    const cancelledAt = id === 'cancelled' ? 1 : null;
    return buildEvent({ id, startsAt, endsAt: startsAt + HOUR_MS, cancelledAt });
  });
  const { getNextEvents, getUpcomingEvents } = eventsApi.endpoints;
  const { store } = renderWithProviders(<NextEventCard />, { account: buildAccount() });
  await act(async () => undefined);
  expect(getUpcomingEvents.select(undefined)(store.getState()).isUninitialized).toBe(true);

  const value = events.slice(0, NEXT_EVENT_COUNT);
  await act(async () => store.dispatch(buildLiveDataAction(getNextEvents, { value })));
  await act(async () => store.dispatch(buildLiveDataAction(getUpcomingEvents, { value: events })));

  expect(jest.mocked(EventCard).mock.lastCall?.[0].event.id).toBe('open');
});
