import { DomainError, type Group } from '@clubroom/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { GroupDetailsForm } from '../../../src/screens/groups/GroupDetailsScreen/GroupDetailsForm';
import { buildGroup } from '../../builders/group';
import { renderWithProviders } from '../../support/renderWithProviders';

const mockUpdateGroup = jest.fn();

jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/functions', () => ({}));
jest.mock('../../../src/api/groups.api', () => ({
  groupsApi: {
    useUpdateGroupMutation: () => [
      (input: unknown) => ({ unwrap: () => mockUpdateGroup(input) }),
      {},
    ],
    useDeleteGroupMutation: () => [jest.fn(), {}],
  },
}));
jest.mock('../../../src/hooks/useDiscardPrompt', () => ({ useDiscardPrompt: () => jest.fn() }));
jest.mock('../../../src/hooks/useAppNavigation', () => ({ useAppNavigation: () => ({}) }));
jest.mock('../../../src/hooks/useDialogs', () => ({
  useDialogs: () => ({ confirm: () => Promise.resolve(true) }),
}));
jest.mock('../../../src/hooks/groups/usePendingRequestCount', () => ({
  usePendingRequestCount: () => 0,
}));

const GROUP = buildGroup({ name: 'Chess', description: 'Old', visibility: 'request' });

const receiveGroup = (changes: Partial<Group>) =>
  act(async () => screen.rerender(<GroupDetailsForm group={{ ...GROUP, ...changes }} />));
const typeDescription = (text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Description'), text));
const getVisibility = (label: string) => screen.getByRole('radio', { name: new RegExp(label) });
const selectVisibility = (label: string) => act(async () => fireEvent.press(getVisibility(label)));
const pressSave = () =>
  act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save changes' })));

beforeEach(() => {
  mockUpdateGroup.mockReset().mockResolvedValue(null);
  renderWithProviders(<GroupDetailsForm group={GROUP} />);
});

it('shows a conflict and the stored visibility when another admin changed it after the selection', async () => {
  await selectVisibility('Public');
  await receiveGroup({ visibility: 'hidden' });
  await pressSave();

  expect(mockUpdateGroup).not.toHaveBeenCalled();
  expect(screen.getByText(/Another admin has just changed who can see/)).toBeOnTheScreen();
  expect(getVisibility('Hidden')).toBeChecked();

  await selectVisibility('Public');
  await pressSave();
  expect(mockUpdateGroup.mock.lastCall).toMatchObject([
    { visibilityChange: { from: 'hidden', to: 'public' } },
  ]);
});

it('follows the stored value again once an edit is undone', async () => {
  await selectVisibility('Public');
  await receiveGroup({ visibility: 'hidden' });
  await selectVisibility('By request');
  expect(getVisibility('Hidden')).toBeChecked();
});

describe.each(['before', 'after'])('with the listener update %s the response', (order) => {
  it.each(['Saved and more', 'Old'])('keeps "%s", typed during the save', async (text) => {
    let finishSave = jest.fn();
    mockUpdateGroup.mockReturnValueOnce(new Promise((resolve) => (finishSave = jest.fn(resolve))));
    await typeDescription('Saved ');
    await pressSave();
    await typeDescription(text);
    if (order === 'before') await receiveGroup({ description: 'Saved' });
    await act(async () => finishSave());
    if (order === 'after') await receiveGroup({ description: 'Saved' });
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(text);

    await pressSave();
    expect(mockUpdateGroup.mock.lastCall).toMatchObject([
      { description: text, baseline: { description: 'Saved' } },
    ]);
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(text);
    expect(screen.queryByRole('button', { name: 'Save changes' })).toBeNull();
  });
});

it('keeps the baseline of an edited field until a conflict is reported', async () => {
  await typeDescription('Mine');
  await receiveGroup({ name: 'Go', description: 'Theirs' });
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Go');

  mockUpdateGroup.mockRejectedValueOnce(new DomainError('edit_conflict'));
  await pressSave();
  expect(screen.getByText(/changed while you were editing/)).toBeOnTheScreen();
  await pressSave();

  expect(mockUpdateGroup.mock.calls).toMatchObject([
    [{ description: 'Mine', baseline: { name: 'Go', description: 'Old' } }],
    [{ description: 'Mine', baseline: { name: 'Go', description: 'Theirs' } }],
  ]);
});
