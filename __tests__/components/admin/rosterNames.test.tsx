import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { AuditLog } from '../../../src/components/groups/AuditLog';
import { useRoster, useRosterPerson } from '../../../src/hooks/admin/useRoster';
import { useAuditEntries } from '../../../src/hooks/groups/useAuditEntries';
import { DeletionRequestCard } from '../../../src/screens/deletion/DeletionRequestsScreen/DeletionRequestCard';
import { invokeCallable } from '../../../src/services/firebase/invokeCallable';
import { buildAccount } from '../../builders/account';
import { buildRosterEntry } from '../../builders/rosterEntry';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('../../../src/components/common/AppList', () => ({
  AppList: jest.requireActual('react-native').FlatList,
}));
jest.mock('../../../src/hooks/groups/useAuditEntries', () => ({ useAuditEntries: jest.fn() }));
jest.mock('../../../src/hooks/useAppNavigation', () => ({ useAppNavigation: () => ({}) }));
jest.mock('../../../src/services/firebase/invokeCallable', () => ({ invokeCallable: jest.fn() }));

jest.useFakeTimers();

function renderAsAdmin(element: ReactElement, callableOutput: unknown) {
  jest.mocked(invokeCallable).mockReset().mockResolvedValue(callableOutput);
  renderWithProviders(element, {
    account: buildAccount({ isOrganizationAdmin: true }),
    services: { firebase: {} },
  });
}

function EntryCount() {
  return <Text>{useRoster().value?.length} entries</Text>;
}

function MemberLabel({ memberId }: { memberId: string }) {
  return <Text>{useRosterPerson({ memberId }).value?.label}</Text>;
}

test('a member who first signed in after the roster loaded has an entry', async () => {
  const entry = buildRosterEntry({ name: 'Ada Sample' });
  renderAsAdmin(<EntryCount />, [entry]);
  await screen.findByText('1 entries');

  jest.mocked(invokeCallable).mockResolvedValue({ ...entry, memberId: 'ada' });
  screen.rerender(<MemberLabel memberId="ada" />);
  expect(await screen.findByText('Ada Sample')).toBeOnTheScreen();
});

test('the audit log names people without a profile, and removed entries', async () => {
  const origin = { groupId: null, actorId: null, createdAt: 0, updatedAt: 0 };
  jest.mocked(useAuditEntries).mockReturnValue({
    value: [
      { ...origin, id: '1', action: 'member_suspended', targetId: 'ada' },
      { ...origin, id: '2', action: 'roster_entry_removed', targetId: null, rosterEntryId: 'tom' },
      { ...origin, id: '3', action: 'roster_entry_added', targetId: null, rosterEntryId: 'erased' },
    ],
  });
  renderAsAdmin(<AuditLog groupId={null} />, [
    { id: 'ada', name: 'Ada Sample', email: 'ada@example.org' },
    { id: 'tom', name: null, email: 'tom@example.org' },
  ]);
  expect(await screen.findByText(/suspended Ada Sample/)).toBeOnTheScreen();
  expect(screen.getByText(/removed tom@example.org from the member list/)).toBeOnTheScreen();
  expect(screen.getByText(/added an entry to the member list/)).toBeOnTheScreen();
});

test('the deletion request of a person without a profile shows their name and address', async () => {
  const request = { id: 'ada', deletionRequestedAt: 0, shouldDeleteContent: true, startedAt: null };
  renderAsAdmin(<DeletionRequestCard request={request} />, [
    { id: 'ada', name: 'Ada Sample', email: 'ada@example.org' },
  ]);
  expect(await screen.findByText('Ada Sample')).toBeOnTheScreen();
  expect(screen.getByText('ada@example.org')).toBeOnTheScreen();
});
