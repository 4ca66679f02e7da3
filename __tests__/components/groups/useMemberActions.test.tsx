import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button } from '../../../src/components/common/Button';
import { useMemberActions } from '../../../src/hooks/groups/useMemberActions';
import { invokeCallable } from '../../../src/services/firebase/invokeCallable';
import { showToast } from '../../../src/utils/toast';
import { buildAccount } from '../../builders/account';
import { buildGroup, buildMembership } from '../../builders/group';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('../../../src/services/firebase/invokeCallable', () => ({ invokeCallable: jest.fn() }));
jest.mock('../../../src/utils/toast');

const ban = buildMembership({ memberId: 'sam', status: 'banned', banReason: 'Spam' });

function UnbanButton() {
  const { runAction } = useMemberActions(buildGroup());
  return <Button label="Unban" onPress={() => runAction('unban', ban.memberId, ban)} />;
}

test('Undo of an unban sends the reason of the ban', async () => {
  jest
    .mocked(invokeCallable)
    .mockResolvedValue({ changedMemberIds: [ban.memberId], rejectedMemberIds: [] });
  renderWithProviders(<UnbanButton />, { account: buildAccount(), services: { firebase: {} } });

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Unban' })));
  await act(async () => jest.mocked(showToast).mock.lastCall?.[1]?.onUndo?.());

  expect(jest.mocked(invokeCallable).mock.lastCall?.[2]).toMatchObject({
    action: 'ban',
    banReason: 'Spam',
  });
});
