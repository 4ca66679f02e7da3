import { isMailingFinished, type AdminMailing, type OfficialNotice } from '@clubroom/domain';
import { skipToken, type SkipToken } from '@reduxjs/toolkit/query';
import type { NoticeArgument } from '../../api/notices.api';
import { useCurrentMailings } from '../admin/useInvitations';

interface NoticeProgress {
  runningMailings: AdminMailing[];
  /** Changes when a mailing of the notice starts or ends. */
  queryArgument: NoticeArgument | SkipToken;
}

export function useNoticeProgress({ id: postId, mailingIds }: OfficialNotice): NoticeProgress {
  const { value: mailings = [], isLoading } = useCurrentMailings();
  const runningMailings = mailings.filter(
    (mailing) => mailingIds.includes(mailing.id) && !isMailingFinished(mailing),
  );
  const progressKey = [mailingIds.length, runningMailings.length].join();
  return { runningMailings, queryArgument: isLoading ? skipToken : { postId, progressKey } };
}
