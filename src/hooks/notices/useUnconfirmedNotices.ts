import { compareCursors, type Post } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { unionBy } from 'es-toolkit/array/unionBy';
import { useMemo } from 'react';
import { noticesApi } from '../../api/notices.api';
import { useSubscription } from '../useSubscription';
import { useNoticeState } from './useNoticeState';

/** Returns the notices that await the member's confirmation, also those older than `loadedPosts`. */
export function useUnconfirmedNotices(loadedPosts: Post[], isEnabled: boolean): Post[] {
  const noticePosts = useSubscription(
    noticesApi.endpoints.listNoticePosts,
    isEnabled ? undefined : skipToken,
  ).value;
  const notices = useMemo(
    () =>
      unionBy(loadedPosts, noticePosts ?? [], ({ id }) => id)
        .filter(({ isOfficialNotice }) => isOfficialNotice)
        .sort((first, second) => compareCursors(second, first)),
    [loadedPosts, noticePosts],
  );
  const getNoticeState = useNoticeState(notices);
  return useMemo(
    () => notices.filter((post) => getNoticeState(post) === 'unconfirmed'),
    [notices, getNoticeState],
  );
}
