import { DEFAULT_MEMBER_SETTINGS, type MemberSettings } from '@clubroom/domain';
import { memberSettingsApi } from '../../api/memberSettings.api';
import { useMemberId } from '../useAccount';
import { useSubscription, type Subscription } from '../useSubscription';

export function useMemberSettings(): Subscription<MemberSettings> {
  const memberId = useMemberId();
  const result = useSubscription(memberSettingsApi.endpoints.getMemberSettings, { memberId });
  return { ...result, value: result.value === null ? DEFAULT_MEMBER_SETTINGS : result.value };
}
