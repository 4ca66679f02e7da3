import { DAY_MS, type Account } from '@clubroom/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CollapsedContent } from '../../../src/components/feed/CollapsedContent';
import { buildComment, buildPost } from '../../builders/post';
import { renderWithProviders } from '../../support/renderWithProviders';

const mockNavigate = jest.fn();

jest.mock('../../../src/hooks/useAppNavigation', () => ({
  useAppNavigation: () => ({ navigate: mockNavigate }),
}));

test.each([
  { name: 'news', kind: 'post', content: buildPost({ groupId: null }), isShown: true },
  { name: 'post', kind: 'post', content: buildPost(), isShown: false },
  { name: 'comment', kind: 'comment', content: buildComment(), isShown: false },
] as const)("a blocked author's $name is shown: $isShown", ({ kind, content, isShown }) => {
  renderWithProviders(
    <CollapsedContent isAuthorBlocked kind={kind} content={content} groupId={null}>
      <Text>{content.text}</Text>
    </CollapsedContent>,
  );

  expect(screen.queryByText(content.text) !== null).toBe(isShown);
});

test.each([
  ['deleted by its author', {}, 'Comment removed', true],
  ['deleted 8 days ago', { deletedAt: Date.now() - 8 * DAY_MS }, 'Comment removed', false],
  ['deleted by the reader', { authorId: 'me' }, 'Comment removed', false],
  [
    'removed by an admin',
    { isRemovedByAdmin: true },
    'Comment removed by an admin or moderator',
    false,
  ],
])(
  'the notice and Report action of a comment %s',
  (_, overrides, expectedText, hasReportAction) => {
    const comment = buildComment({ text: '', deletedAt: Date.now(), ...overrides });
    renderWithProviders(
      <CollapsedContent isAuthorBlocked={false} kind="comment" content={comment} groupId={null}>
        <Text />
      </CollapsedContent>,
      { account: { id: 'me' } as Account },
    );

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText('Report') !== null).toBe(hasReportAction);
  },
);

test('the report of a deleted comment names its group, so that the form can exclude the group', () => {
  const comment = buildComment({ text: '', deletedAt: Date.now() });
  renderWithProviders(
    <CollapsedContent isAuthorBlocked={false} kind="comment" content={comment} groupId="choir">
      <Text />
    </CollapsedContent>,
    { account: { id: 'me' } as Account },
  );

  fireEvent.press(screen.getByText('Report'));
  expect(mockNavigate).toHaveBeenCalledWith('ReportContent', {
    documentPath: `comments/${comment.id}`,
    authorId: comment.authorId,
    groupId: 'choir',
  });
});
