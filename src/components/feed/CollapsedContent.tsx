import { collections, isReportable, type Comment, type Post } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createReportAction } from '../../hooks/content/useContentActions';
import { useMemberId } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { Notice } from '../common/Notice';

interface CollapsedContentProps {
  kind: 'post' | 'comment';
  content: Post | Comment;
  groupId: string | null;
  isAuthorBlocked: boolean;
  children: ReactElement;
}

function RemovalNotice({
  kind,
  content,
  groupId,
}: Pick<CollapsedContentProps, 'kind' | 'content' | 'groupId'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const memberId = useMemberId();
  const nowMs = useNow();
  const { id, authorId, isRemovedByAdmin } = content;
  const documentPath = collections[`${kind}s`].getDocumentPath(id);
  const canReport = !isRemovedByAdmin && authorId !== memberId && isReportable(content, nowMs);
  const reportAction = createReportAction(navigation, { documentPath, authorId, groupId });
  return (
    <Notice
      tint="neutral"
      icon="trash-outline"
      message={t(`feed.${kind}.${isRemovedByAdmin ? 'removedByAdmin' : 'removed'}`)}
      action={canReport ? reportAction : undefined}
    />
  );
}

/** Replaces `children` with a notice if `content` was removed or, unless it is news, its author is blocked. */
export function CollapsedContent({
  kind,
  content,
  groupId,
  isAuthorBlocked,
  children,
}: CollapsedContentProps): ReactElement {
  const { t } = useTranslation();
  // The list recycles this component, so the state names the content that it applies to.
  const [expandedId, setExpandedId] = useState<string | null>(null);

  if (content.deletedAt !== null)
    return <RemovalNotice kind={kind} content={content} groupId={groupId} />;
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
