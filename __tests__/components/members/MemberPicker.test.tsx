import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { membersApi } from '../../../src/api/members.api';
import { MemberName } from '../../../src/components/members/MemberName';
import { MemberPicker } from '../../../src/components/members/MemberPicker';
import { buildLiveDataAction } from '../../builders/liveData';
import { buildDirectory, buildMember } from '../../builders/member';
import { renderWithProviders } from '../../support/renderWithProviders';

const ada = buildMember({ displayName: 'Ada Q. Sample', badges: ['admin'] });
const renee = buildMember({ displayName: 'Renée Example' });
const soren = buildMember({ displayName: 'Søren Tester' });
const inactiveMember = buildMember({ displayName: 'Ines Inactive', status: 'inactive' });
const unlistedMember = buildMember({ displayName: 'Ulla Unlisted', isUnlisted: true });

function renderWithDirectory(element) {
  const { store } = renderWithProviders(element);
  act(
    () =>
      void store.dispatch(
        buildLiveDataAction(
          membersApi.endpoints.getDirectory,
          buildDirectory([soren, renee, ada, inactiveMember, unlistedMember]),
        ),
      ),
  );
  return store;
}

function MultipleChoice() {
  const [selectedIds, setSelectedIds] = useState([]);
  return (
    <MemberPicker
      selectedIds={selectedIds}
      onSelectionChange={setSelectedIds}
      excludedIds={[ada.id]}
    />
  );
}

const typeQuery = (query) => fireEvent.changeText(screen.getByLabelText('Search members'), query);

// FlashList reports its first layout in a later frame.
beforeAll(() => jest.useFakeTimers());

describe('MemberPicker', () => {
  it.each(['ada s', 'sample ada', 'ada smaple'])('finds "Ada Q. Sample" for "%s"', (query) => {
    const onSelect = jest.fn();
    renderWithDirectory(<MemberPicker onSelect={onSelect} />);

    typeQuery(query);
    fireEvent.press(screen.getByRole('button', { name: /Member since/ }));

    expect(onSelect).toHaveBeenCalledWith(ada.id);
  });

  it('omits excluded, inactive and unlisted members', () => {
    renderWithDirectory(<MultipleChoice />);

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
    typeQuery('ines');
    expect(screen.getByText('No members found')).toBeOnTheScreen();
  });

  it('lists an unlisted member who is among memberIds', () => {
    renderWithDirectory(<MemberPicker onSelect={jest.fn()} memberIds={[unlistedMember.id]} />);

    expect(screen.getByText('Ulla Unlisted')).toBeOnTheScreen();
  });

  it('lists an unavailable member only in a search, with the reason and no checkbox', () => {
    const unavailableReasons = new Map([[renee.id, 'Already in this group']]);
    renderWithDirectory(
      <MemberPicker
        selectedIds={[]}
        onSelectionChange={jest.fn()}
        unavailableReasons={unavailableReasons}
      />,
    );
    expect(screen.queryByText('Already in this group')).toBeNull();

    typeQuery('renee');
    expect(screen.getByText('Already in this group')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('keeps a multiple choice across searches, and removes a member by chip', () => {
    renderWithDirectory(<MultipleChoice />);

    for (const query of ['renee', 'soren']) {
      typeQuery(query);
      fireEvent.press(screen.getByRole('checkbox'));
    }
    typeQuery('');
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);

    fireEvent.press(screen.getByRole('button', { name: 'Remove Renée Example' }));
    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Søren Tester/);
  });
});

describe('MemberName', () => {
  it('shows "Former member" only once the directory is current', () => {
    const store = renderWithDirectory(<MemberName memberId={ada.id} />);
    expect(screen.getByText('Ada Q. Sample')).toBeOnTheScreen();
    expect(screen.getByText('Admin')).toBeOnTheScreen();

    act(
      () =>
        void store.dispatch(
          buildLiveDataAction(membersApi.endpoints.getDirectory, {
            ...buildDirectory([]),
            isStale: true,
          }),
        ),
    );
    expect(screen.getByText('Member')).toBeOnTheScreen();

    act(
      () =>
        void store.dispatch(
          buildLiveDataAction(membersApi.endpoints.getDirectory, buildDirectory([])),
        ),
    );
    expect(screen.getByText('Former member')).toBeOnTheScreen();
    expect(screen.queryByText('Admin')).toBeNull();
  });
});
