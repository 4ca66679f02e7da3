import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { GroupCover } from '../../../src/components/groups/GroupCover';
import { buildAccount } from '../../builders/account';
import { buildMediaUrl, SAMPLE_THUMBHASH } from '../../builders/attachment';
import { buildGroup } from '../../builders/group';
import { createTestMediaServices } from '../../builders/mediaServices';
import { renderWithProviders } from '../../support/renderWithProviders';

const group = buildGroup({
  cover: { url: buildMediaUrl(), thumbnailUrl: buildMediaUrl(), thumbhash: SAMPLE_THUMBHASH },
});

it('draws a pattern for a group without a cover', () => {
  renderWithProviders(<GroupCover group={buildGroup()} />);
  expect(screen.getByTestId('generated-cover', { includeHiddenElements: true })).toBeOnTheScreen();
});

it.each([
  ['member', [group.id], 'memory-disk'],
  ['non-member', [], 'memory'],
])('shows a %s the thumbnail over its placeholder', async (_role, groupIds, cachePolicy) => {
  renderWithProviders(<GroupCover group={group} />, {
    account: buildAccount({ groupIds }),
    services: createTestMediaServices(),
  });
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
      source: { cacheKey: group.cover?.thumbnailUrl },
      placeholder: { thumbhash: SAMPLE_THUMBHASH },
      cachePolicy,
    }),
  );
});
