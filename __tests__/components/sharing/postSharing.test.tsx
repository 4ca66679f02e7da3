import type { Group, Post } from '@clubroom/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button } from '../../../src/components/common/Button';
import { usePostSharing } from '../../../src/hooks/feed/usePostSharing';
import { buildAccount } from '../../builders/account';
import { buildGroup } from '../../builders/group';
import { buildPost } from '../../builders/post';
import { pressDialogButton } from '../../support/pressDialogButton';
import { renderWithProviders } from '../../support/renderWithProviders';

const account = buildAccount({ groupIds: ['group'] });
const URL = 'https://example.org/posts/post';
const share = jest.fn();

function ShareButton({ post, group }: { post: Post; group?: Group }) {
  return <Button label="Share" onPress={usePostSharing(post, group).sharePost} />;
}

function pressShare(visibility: Group['visibility'] | undefined, overrides: Partial<Post> = {}) {
  const post = buildPost({ id: 'post', groupId: 'group', text: 'Meet at nine', ...overrides });
  const group = visibility && buildGroup({ id: 'group', visibility });
  const services = { config: { linkBaseUrl: 'https://example.org' }, share: { share } };
  share.mockReset().mockResolvedValue(undefined);
  renderWithProviders(<ShareButton post={post} group={group} />, { account, services });
  return act(async () => fireEvent.press(screen.getByRole('button', { name: 'Share' })));
}

describe.each([
  [/Link only/, ''],
  [/Text and link/, 'Meet at nine'],
])('the choice %s', (choice, message) => {
  test('follows "Members only" for an own post', async () => {
    await pressShare('public', { authorId: account.id });
    await pressDialogButton(/Members only/);
    expect(share).not.toHaveBeenCalled();
    await pressDialogButton(choice);
    expect(share.mock.calls).toEqual([[{ message, url: URL }]]);
  });

  test.each(['request', 'hidden', undefined] as const)(
    'is offered for a group with visibility %s',
    async (visibility) => {
      await pressShare(visibility, { isPublicPreviewEnabled: true });
      await pressDialogButton(choice);
      expect(share.mock.calls).toEqual([[{ message, url: URL }]]);
    },
  );
});

test("another member's post in a public group is shared with its text at once", async () => {
  await pressShare('public');
  expect(share.mock.calls).toEqual([[{ message: 'Meet at nine', url: URL }]]);
});
