import { DEFAULT_MEMBER_SETTINGS, type MemberSettings } from '@clubroom/domain';
import { memberSettingsApi } from '../../api/memberSettings.api';
import { useSubscription, type Subscription } from '../useSubscription';

export function useMemberSettings(): Subscription<MemberSettings> {
  const result = useSubscription(memberSettingsApi.endpoints.getMemberSettings, undefined);
  return { ...result, value: result.value === null ? DEFAULT_MEMBER_SETTINGS : result.value };
}
