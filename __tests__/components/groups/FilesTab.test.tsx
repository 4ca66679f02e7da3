import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { usePaginatedList } from '../../../src/hooks/usePaginatedList';
import { FilesTab } from '../../../src/screens/groups/GroupScreen/FilesTab';
import { buildAccount } from '../../builders/account';
import { buildAttachment } from '../../builders/attachment';
import { buildPost } from '../../builders/post';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('../../../src/hooks/usePaginatedList', () => ({ usePaginatedList: jest.fn() }));
jest.mock('../../../src/components/content/shared/SharedRows', () => ({}));

/** Searches `postCount` loaded posts without a match, and returns the loader of the next page. */
function renderSearch(postCount: number) {
  const loadOlder = jest.fn();
  const attachments = [buildAttachment({ kind: 'file', fileName: 'Minutes.pdf' })];
  const items = range(postCount).map(() => buildPost({ attachments }));
  const list = { items, value: items, hasOlder: true, isLoading: false, error: null, loadOlder };
  jest.mocked(usePaginatedList).mockReturnValue(list as never);
  renderWithProviders(<FilesTab groupId="choir" kind="file" query="budget" />, {
    account: buildAccount(),
  });
  return loadOlder;
}

test('a search without matches reads the next page', () => {
  expect(renderSearch(95)).toHaveBeenCalled();
  expect(screen.queryByText('Search older posts')).toBeNull();
});

test('a search pauses after 96 posts until the member resumes it', () => {
  const loadOlder = renderSearch(96);
  expect(loadOlder).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText('Search older posts'));
  expect(loadOlder).toHaveBeenCalled();
  expect(screen.queryByText('Search older posts')).toBeNull();
});
