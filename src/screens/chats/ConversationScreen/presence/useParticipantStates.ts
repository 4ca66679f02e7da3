import type { ParticipantState } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { participantStatesApi } from '../../../../api/participantStates.api';
import { useMemberSettings } from '../../../../hooks/chats/useMemberSettings';
import { useSubscription } from '../../../../hooks/useSubscription';

interface ParticipantStates {
  otherState: ParticipantState | undefined;
  /** True while the member shares receipts and typing in this chat, and the states are current. */
  isSharing: boolean;
}

/** Follows the receipts and typing of a direct chat. A member who shares none sees none. */
export function useParticipantStates(channelId: string): ParticipantStates {
  const settings = useMemberSettings().value;
  const isEnabled = settings?.isReadReceiptEnabled === true;
  const { value, isStale } = useSubscription(
    participantStatesApi.endpoints.listOtherParticipantStates,
    isEnabled ? { channelId } : skipToken,
  );
  return { otherState: value?.[0], isSharing: isEnabled && !isStale };
}
