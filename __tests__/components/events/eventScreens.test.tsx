import { DAY_MS, type OrganizationEvent } from '@clubroom/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { IconButton } from '../../../src/components/common/IconButton';
import { EventDateTile } from '../../../src/components/events/EventDateTile';
import { useEvent } from '../../../src/hooks/events/useEvent';
import { CreateEventScreen } from '../../../src/screens/events/CreateEventScreen/CreateEventScreen';
import { EditEventScreen } from '../../../src/screens/events/EditEventScreen/EditEventScreen';
import { useEventActions } from '../../../src/screens/events/EventDetailScreen/useEventActions';
import { invokeCallable } from '../../../src/services/firebase/invokeCallable';
import { buildAccount } from '../../builders/account';
import { buildEvent } from '../../builders/event';
import { pressDialogButton } from '../../support/pressDialogButton';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('../../../src/components/common/Screen', () => ({
  Screen: ({ children }: PropsWithChildren) => children,
}));
jest.mock('../../../src/hooks/events/useAreGroupEventsEnabled', () => ({
  useAreGroupEventsEnabled: () => ({ value: false }),
}));
jest.mock('../../../src/hooks/events/useEvent', () => ({ useEvent: jest.fn() }));
jest.mock('../../../src/hooks/groups/useGroup', () => ({ useGroup: () => ({ value: null }) }));
jest.mock('../../../src/hooks/media/useRecoverablePicker', () => ({
  useRecoverablePicker: jest.fn(),
}));
jest.mock('../../../src/hooks/useAppNavigation', () => ({
  useAppNavigation: () => ({ replace: jest.fn(), goBack: jest.fn() }),
}));
jest.mock('../../../src/hooks/useDiscardPrompt', () => ({ useDiscardPrompt: () => jest.fn() }));
jest.mock('../../../src/services/firebase/invokeCallable', () => ({ invokeCallable: jest.fn() }));

const NOW_MS = Date.parse('2026-06-10T12:00Z');
const NEXT_YEAR_MS = Date.parse('2027-03-28T17:00Z');
const share = jest.fn();

const pressButton = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const listCalls = () => jest.mocked(invokeCallable).mock.calls.map((call) => call.slice(1, 3));

function EventActions() {
  return useEventActions('event').map((action) => <IconButton key={action.label} {...action} />);
}

function renderWithEvent(
  element: ReactElement,
  overrides: Partial<OrganizationEvent> = {},
  isOrganizationAdmin = true,
) {
  jest.mocked(useEvent).mockReturnValue({ value: buildEvent({ id: 'event', ...overrides }) });
  const config = { linkBaseUrl: 'https://example.org' };
  renderWithProviders(element, {
    account: buildAccount({ isOrganizationAdmin, groupIds: ['group'], adminGroupIds: ['group'] }),
    services: {
      config,
      firebase: {},
      mediaPicker: {},
      share: { share },
      generateId: () => 'new-event',
    },
  });
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  jest.mocked(invokeCallable).mockReset().mockResolvedValue(null);
  share.mockReset().mockResolvedValue(undefined);
});

describe('the form', () => {
  const duplicateScreen = (
    <EditEventScreen route={{ params: { eventId: 'event', isDuplicate: true } }} />
  );

  test.each([
    ['a new event', <CreateEventScreen key="new" route={{ params: { date: null } }} />],
    ['the duplicate of a public event', duplicateScreen],
  ])('publishes %s for members only', async (_description, element) => {
    renderWithEvent(element, { startsAt: NEXT_YEAR_MS, isPublicPreviewEnabled: true });
    await act(async () => fireEvent.changeText(screen.getByLabelText('Title'), 'Concert'));
    await pressButton('Publish event');
    expect(listCalls()).toMatchObject([
      ['saveEvent', { fields: { isPublicPreviewEnabled: false } }],
    ]);
  });

  test('publishes a past date only after a confirmation', async () => {
    renderWithEvent(duplicateScreen, { startsAt: NOW_MS - DAY_MS });
    await pressButton('Publish event');
    await pressDialogButton('Change the date');
    expect(listCalls()).toEqual([]);

    await pressButton('Publish event');
    await pressDialogButton('Keep this date');
    expect(listCalls()).toMatchObject([['saveEvent', { eventId: 'new-event' }]]);
  });

  test('saves an ended event without a confirmation if its time is unchanged', async () => {
    renderWithEvent(<EditEventScreen route={{ params: { eventId: 'event' } }} />, {
      startsAt: NOW_MS - DAY_MS,
    });
    await pressButton('Save changes');
    expect(listCalls()).toMatchObject([['saveEvent', { eventId: 'event' }]]);
  });
});

test.each([
  [null, 1],
  ['group', 0],
])(
  'with group events off, the menu for groupId %s has %d Duplicate actions',
  async (groupId, expectedCount) => {
    renderWithEvent(<EventActions />, { groupId });
    await pressButton('More options');
    expect(screen.getByText('Edit event')).toBeTruthy();
    expect(screen.queryAllByText(/^Duplicate/)).toHaveLength(expectedCount);
  },
);

describe('sharing', () => {
  test('can omit the text of an event whose group is not public', async () => {
    renderWithEvent(<EventActions />, { groupId: 'group' });
    await pressButton('Share');
    await pressDialogButton(/Link only/);
    expect(share.mock.calls).toEqual([[{ message: '', url: 'https://example.org/events/event' }]]);
  });

  test('offers an admin to make the event public', async () => {
    renderWithEvent(<EventActions />, { isPublicPreviewEnabled: false });
    await pressButton('Share');
    await pressDialogButton(/Anyone with the link/);
    expect(listCalls()).toEqual([
      ['setEventPublicPreview', { eventId: 'event', isPublicPreviewEnabled: true }],
    ]);
    expect(share).toHaveBeenCalledTimes(1);
  });

  test('states a cancellation, and a year other than the current one', async () => {
    renderWithEvent(<EventActions />, { startsAt: NEXT_YEAR_MS, cancelledAt: NOW_MS }, false);
    await pressButton('Share');
    expect(share.mock.lastCall[0].message).toMatch(/^Cancelled: Annual meeting\nSun 28 Mar 2027,/);
  });
});

test.each([
  [NEXT_YEAR_MS, ['2027']],
  [NOW_MS, []],
])('the date tile of %d shows the years %j', (startsAt, expectedYears) => {
  renderWithEvent(<EventDateTile event={buildEvent({ startsAt })} isMuted={false} />);
  expect(screen.queryAllByText(/^\d{4}$/).flatMap(({ children }) => children)).toEqual(
    expectedYears,
  );
});
