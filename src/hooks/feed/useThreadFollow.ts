import type { Thread } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import { commentsApi } from '../../api/comments.api';
import { selectPendingPayloads } from '../../store/outbox/pendingPayloads';
import { showToast } from '../../utils/toast';
import { useEnqueueOperation } from '../outbox/useEnqueueOperation';
import { useMemberId } from '../useAccount';
import { useAppSelector } from '../useAppStore';
import { useSubscription } from '../useSubscription';

interface ThreadFollow {
  /** Undefined until it is known. */
  isFollowing: boolean | undefined;
  toggleFollow: () => void;
}

export function useThreadFollow({ kind, id, authorId }: Thread): ThreadFollow {
  const { t } = useTranslation();
  const isAuthor = useMemberId() === authorId;
  const enqueueOperation = useEnqueueOperation();
  const { value } = useSubscription(commentsApi.endpoints.getThreadFollow, { threadId: id });
  const pendingChange = useAppSelector((state) =>
    selectPendingPayloads(state, 'setThreadFollowed').findLast((change) => change.id === id),
  );
  const follow = pendingChange ?? value;
  const isFollowing = follow === null ? isAuthor : follow?.isFollowing;
  return {
    isFollowing,
    toggleFollow: () =>
      enqueueOperation(
        { type: 'setThreadFollowed', payload: { kind, id, isFollowing: !isFollowing } },
        () => showToast(t(isFollowing ? 'comments.follow.stopped' : 'comments.follow.started')),
      ),
  };
}
