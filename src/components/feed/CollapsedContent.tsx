import type { Comment, Post } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common/Notice';

interface CollapsedContentProps {
  kind: 'post' | 'comment';
  content: Post | Comment;
  isAuthorBlocked: boolean;
  children: ReactElement;
}

/** Replaces `children` with a notice if `content` was removed or, unless it is news, its author is blocked. */
export function CollapsedContent({
  kind,
  content,
  isAuthorBlocked,
  children,
}: CollapsedContentProps): ReactElement {
  const { t } = useTranslation();
  // The list recycles this component, so the state names the content that it applies to.
  const [expandedId, setExpandedId] = useState<string | null>(null);

  if (content.deletedAt !== null)
    return <Notice tint="neutral" icon="trash-outline" message={t(`feed.${kind}.removed`)} />;
  const isNews = 'isNews' in content && content.isNews;
  if (!isAuthorBlocked || isNews || expandedId === content.id) return children;
  return (
    <Notice
      tint="neutral"
      icon="eye-off-outline"
      message={t(`feed.${kind}.blocked`)}
      action={{ label: t('feed.showBlocked'), onPress: () => setExpandedId(content.id) }}
    />
  );
}
