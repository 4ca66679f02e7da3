import type { ParticipantState } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { participantStatesApi } from '../../../../api/participantStates.api';
import { useMemberSettings } from '../../../../hooks/chats/useMemberSettings';
import { useMemberId } from '../../../../hooks/useAccount';
import { useSubscription } from '../../../../hooks/useSubscription';

export interface ParticipantStates {
  ownState: ParticipantState | undefined;
  otherState: ParticipantState | undefined;
  /** True while the member shares receipts and typing in this chat, and the states are current. */
  isSharing: boolean;
}

/** Follows the receipts and typing of a direct chat. A member who shares none sees none. */
export function useParticipantStates(channelId: string): ParticipantStates {
  const memberId = useMemberId();
  const settings = useMemberSettings().value;
  const isEnabled = settings?.isReadReceiptEnabled === true;
  const { value, isStale } = useSubscription(
    participantStatesApi.endpoints.listParticipantStates,
    isEnabled ? { channelId } : skipToken,
  );
  return {
    ownState: value?.find(({ id }) => id === memberId),
    otherState: value?.find(({ id }) => id !== memberId),
    isSharing: isEnabled && !isStale,
  };
}
