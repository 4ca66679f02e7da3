import { HOUR_MS } from '@clubroom/domain';
import { act, screen } from '@testing-library/react-native';
import { WriteRestrictionNotice } from '../../../src/components/moderation/WriteRestrictionNotice';
import { useWriteRestriction } from '../../../src/hooks/moderation/useWriteRestriction';
import { buildAccount } from '../../builders/account';
import { buildGroup } from '../../builders/group';
import { renderWithProviders } from '../../support/renderWithProviders';

const group = buildGroup({ chatPolicy: 'moderators' });

function ChatNotice() {
  return <WriteRestrictionNotice restriction={useWriteRestriction(group, 'message')} />;
}

afterEach(() => jest.useRealTimers());

test('a pause shows its reason, and ends without a change of the account', () => {
  jest.useFakeTimers();
  const groupPauses = {
    [group.id]: { endsAt: Date.now() + HOUR_MS, reason: 'No {{date}} $t(common.edit)' },
  };
  renderWithProviders(<ChatNotice />, {
    account: buildAccount({ groupIds: [group.id], groupPauses }),
  });

  act(() => jest.advanceTimersByTime(HOUR_MS - 1));
  expect(screen.getByText('Reason: No {{date}} $t(common.edit)', { exact: false })).toBeTruthy();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.getByText(/^Only admins and moderators can write/)).toBeTruthy();
});
