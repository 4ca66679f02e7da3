import type { MemberSettingsChanges } from '@clubroom/domain';
import { memberSettingsApi } from '../../api/memberSettings.api';
import { showErrorToast } from '../../utils/toast';
import { useMemberId } from '../useAccount';

/** A change shows at once. If the server rejects it, it reverts with an error toast. */
export function useUpdateMemberSettings(): (changes: MemberSettingsChanges) => void {
  const memberId = useMemberId();
  const [updateSettings] = memberSettingsApi.useUpdateMemberSettingsMutation();
  return (changes) => {
    updateSettings({ memberId, changes }).unwrap().catch(showErrorToast);
  };
}
