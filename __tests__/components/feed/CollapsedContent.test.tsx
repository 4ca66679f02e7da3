import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CollapsedContent } from '../../../src/components/feed/CollapsedContent';
import { buildComment, buildPost } from '../../builders/post';
import { renderWithProviders } from '../../support/renderWithProviders';

test.each([
  { name: 'news', kind: 'post', content: buildPost({ groupId: null }), isShown: true },
  { name: 'post', kind: 'post', content: buildPost(), isShown: false },
  { name: 'comment', kind: 'comment', content: buildComment(), isShown: false },
] as const)("a blocked author's $name is shown: $isShown", ({ kind, content, isShown }) => {
  renderWithProviders(
    <CollapsedContent isAuthorBlocked kind={kind} content={content}>
      <Text>{content.text}</Text>
    </CollapsedContent>,
  );

  expect(screen.queryByText(content.text) !== null).toBe(isShown);
});
