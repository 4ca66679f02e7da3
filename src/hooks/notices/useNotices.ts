import {
  isMailingFinished,
  type AdminMailing,
  type CallableOutput,
  type OfficialNotice,
} from '@clubroom/domain';
import { skipToken, type SkipToken } from '@reduxjs/toolkit/query';
import { noticesApi, type NoticeArgument } from '../../api/notices.api';
import { useCurrentMailings } from '../admin/useInvitations';
import { toAsyncResult } from '../toAsyncResult';
import { useIsOnline } from '../useIsOnline';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { useLastDefined } from '../useLastDefined';
import { useSubscription, type Subscription } from '../useSubscription';

export function useNotices(): Subscription<OfficialNotice[]> {
  return useSubscription(noticesApi.endpoints.listNotices, undefined);
}

export function useNotice(postId: string): Subscription<OfficialNotice | null> {
  return useSubscription(noticesApi.endpoints.getNotice, { postId });
}

interface NoticeProgress {
  runningMailings: AdminMailing[];
  /** Changes when a mailing of the notice starts or ends. */
  queryArgument: NoticeArgument | SkipToken;
}

function useNoticeProgress({ id: postId, mailingIds }: OfficialNotice): NoticeProgress {
  const { value: mailings = [], isLoading } = useCurrentMailings();
  const runningMailings = mailings.filter(
    (mailing) => mailingIds.includes(mailing.id) && !isMailingFinished(mailing),
  );
  const progressKey = [mailingIds.length, runningMailings.length].join();
  return { runningMailings, queryArgument: isLoading ? skipToken : { postId, progressKey } };
}

/** Keeps the last result while the screen is hidden or the device is offline. */
export function useNoticeSummary(
  notice: OfficialNotice,
): CallableOutput<'getNoticeSummary'> | undefined {
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const { queryArgument } = useNoticeProgress(notice);
  return useLastDefined(
    noticesApi.useGetNoticeSummaryQuery(isOnline && isVisible ? queryArgument : skipToken).data,
  );
}

export function useNoticeReport(
  notice: OfficialNotice,
): Subscription<CallableOutput<'getNoticeReport'>> & Pick<NoticeProgress, 'runningMailings'> {
  const { runningMailings, queryArgument } = useNoticeProgress(notice);
  const { data, ...query } = noticesApi.useGetNoticeReportQuery(queryArgument);
  const isFetching = query.isFetching || query.isUninitialized;
  return { ...toAsyncResult({ ...query, currentData: data, isFetching }), runningMailings };
}
