import {
  DEFAULT_MEMBER_SETTINGS,
  type MemberSettings,
  type MemberSettingsChanges,
} from '@clubroom/domain';
import { toMerged } from 'es-toolkit/object/toMerged';
import { memberSettingsApi } from '../../api/memberSettings.api';
import { selectPendingPayloads } from '../../store/outbox/pendingPayloads';
import { useEnqueueOperation } from '../outbox/useEnqueueOperation';
import { useAppSelector } from '../useAppStore';
import { useSubscription, type Subscription } from '../useSubscription';

export function useMemberSettings(): Subscription<MemberSettings> {
  const result = useSubscription(memberSettingsApi.endpoints.getMemberSettings, undefined);
  const pendingChanges = useAppSelector((state) =>
    selectPendingPayloads(state, 'updateMemberSettings'),
  );
  const storedSettings = result.value === null ? DEFAULT_MEMBER_SETTINGS : result.value;
  const value =
    storedSettings &&
    pendingChanges.reduce<MemberSettings>(
      (settings, changes) => toMerged(settings, changes),
      storedSettings,
    );
  return { ...result, value };
}

export function useUpdateMemberSettings(): (changes: MemberSettingsChanges) => void {
  const enqueueOperation = useEnqueueOperation();
  return (changes) => enqueueOperation({ type: 'updateMemberSettings', payload: changes });
}
