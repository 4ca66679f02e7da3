import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { chatsApi } from '../../../src/api/chats.api';
import { groupPostsApi } from '../../../src/api/groupPosts.api';
import { useLatestPost } from '../../../src/hooks/groups/useLatestPost';
import { buildAccount } from '../../builders/account';
import { buildLiveDataAction } from '../../builders/liveData';
import { buildPost } from '../../builders/post';
import { renderWithProviders } from '../../support/renderWithProviders';

const groupId = 'group';

function LatestPostStatus() {
  return <Text>{`isNew=${useLatestPost(groupId)?.isNew}`}</Text>;
}

test.each([
  [-1, false],
  [1, true],
])('a post created %d ms after the migration from 1.0.0 is new: %s', async (offsetMs, isNew) => {
  const initialPostsReadAt = Date.now();
  const account = buildAccount({
    groupIds: [groupId],
    groupJoinTimes: { [groupId]: 0 },
    initialPostsReadAt,
  });
  const value = [buildPost({ groupId, createdAt: initialPostsReadAt + offsetMs })];
  const { store } = renderWithProviders(<LatestPostStatus />, { account });

  // The query's initial null result would replace the data.
  await act(async () => undefined);
  await act(async () => {
    store.dispatch(buildLiveDataAction(chatsApi.endpoints.listChatPrefs, { value: [] }));
    store.dispatch(
      buildLiveDataAction(groupPostsApi.endpoints.getLatestPost, { value }, { groupId }),
    );
  });

  expect(screen.getByText(`isNew=${isNew}`)).toBeOnTheScreen();
});
