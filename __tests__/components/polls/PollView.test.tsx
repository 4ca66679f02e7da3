import { fireEvent, screen } from '@testing-library/react-native';
import { PollView } from '../../../src/components/polls/PollView/PollView';
import { showToast } from '../../../src/utils/toast';
import { buildAccount } from '../../builders/account';
import { buildPoll } from '../../builders/poll';
import { buildPost } from '../../builders/post';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('../../../src/hooks/useAppNavigation');
jest.mock('../../../src/utils/toast');

test('offline, a press asks for a connection although the own vote is not cached', async () => {
  const post = buildPost();
  renderWithProviders(
    <PollView poll={buildPoll()} content={post} documentPath={`posts/${post.id}`} groupId={null} />,
    { account: buildAccount(), isOnline: false },
  );

  fireEvent.press(await screen.findByRole('radio', { name: 'Tuesday' }));

  expect(showToast).toHaveBeenCalledWith('You need a connection for this.');
});
