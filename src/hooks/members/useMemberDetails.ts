import type { CallableOutput } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { noop } from 'es-toolkit/function/noop';
import { profilesApi } from '../../api/profiles.api';
import { toAsyncResult } from '../toAsyncResult';
import { useIsOnline } from '../useIsOnline';
import { useLastDefined } from '../useLastDefined';
import type { Subscription } from '../useSubscription';

/** Reads the values and groups of `memberId` that the viewer may see, again at each reconnection. */
export function useMemberDetails(
  memberId: string | null,
): Subscription<CallableOutput<'getMemberDetails'>> {
  const isEnabled = useIsOnline() && memberId !== null;
  const result = toAsyncResult(
    profilesApi.useGetMemberDetailsQuery(isEnabled ? { memberId } : skipToken, {
      refetchOnMountOrArgChange: true,
    }),
  );
  const value = useLastDefined(result.value);
  return {
    ...result,
    value,
    isLoading: value === undefined && result.error === null,
    // RTK Query throws if a skipped query is refetched.
    retry: isEnabled ? result.retry : noop,
  };
}
