import { act, screen } from '@testing-library/react-native';
import { membersApi } from '../../../src/api/members.api';
import { ContentHeader } from '../../../src/components/feed/ContentHeader';
import { buildAccount } from '../../builders/account';
import { buildLiveDataAction } from '../../builders/liveData';
import { buildDirectory, buildMember } from '../../builders/member';
import { buildPost } from '../../builders/post';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('../../../src/hooks/useAppNavigation');

test('shows the name and the badges of the author', async () => {
  const author = buildMember({ displayName: 'Ada Sample', badges: ['admin', 'company'] });
  const { store } = renderWithProviders(
    <ContentHeader
      content={buildPost({ authorId: author.id })}
      avatarSize="md"
      menuLabel="Post options"
      onOpenMenu={undefined}
    />,
    { account: buildAccount() },
  );
  await act(async () => {
    store.dispatch(
      buildLiveDataAction(membersApi.endpoints.getDirectory, buildDirectory([author])),
    );
  });

  for (const text of ['Ada Sample', 'Admin', 'Company'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});
