import type { Post } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Subscription } from '../../hooks/useSubscription';
import { AsyncContent } from '../common/AsyncContent';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';

/** The placeholder of a post that is loading, unavailable or removed. */
export function PostPlaceholderScreen({
  result,
}: {
  result: Subscription<Post | null>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('feed.post.title')}>
      <AsyncContent
        result={result}
        skeleton={<Skeleton variant="cards" count={1} />}
        empty={
          <EmptyState
            icon="eye-off-outline"
            title={t('feed.post.unavailableTitle')}
            message={t('feed.post.unavailableMessage')}
          />
        }
      >
        {(post) => (
          <EmptyState
            icon="trash-outline"
            title={t(post.isRemovedByAdmin ? 'feed.post.removedByAdmin' : 'feed.post.removed')}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
