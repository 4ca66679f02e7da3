import { canReadMessage, type Pin } from '@clubroom/domain';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useAccount } from '../../../../hooks/useAccount';
import { useAppSelector } from '../../../../hooks/useAppStore';
import { selectChannelsById } from '../../../../store/chats/channelSelectors';

/** Returns the pins within the member's history. The result keeps its identity while unchanged. */
export function usePins(channelId: string): Pin[] {
  const account = useAccount();
  return useAppSelector((state) => {
    const pins = selectChannelsById(state)[channelId]?.pins ?? [];
    return pins.filter(({ createdAt }) => canReadMessage(account, { channelId, createdAt }));
  }, isEqual);
}
