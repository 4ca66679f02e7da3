import { canReadMessage, type Pin } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { chatsApi } from '../../../../api/chats.api';
import { useAccount } from '../../../../hooks/useAccount';
import { useAppSelector } from '../../../../hooks/useAppStore';
import { useSubscription } from '../../../../hooks/useSubscription';
import { selectChannelsById, selectHasOlderChats } from '../../../../store/chats/channelSelectors';

/** Returns the pins within the member's history. The result keeps its identity while unchanged. */
export function usePins(channelId: string): Pin[] {
  const account = useAccount();
  // The chat list holds the channel, unless it is on a page that is not loaded.
  const isOnOlderPage = useAppSelector(
    (state) => !(channelId in selectChannelsById(state)) && selectHasOlderChats(state),
  );
  const olderChannel = useSubscription(
    chatsApi.endpoints.getChannel,
    isOnOlderPage ? { channelId } : skipToken,
  ).value;
  return useAppSelector((state) => {
    const pins = (selectChannelsById(state)[channelId] ?? olderChannel)?.pins ?? [];
    return pins.filter(({ createdAt }) => canReadMessage(account, { channelId, createdAt }));
  }, isEqual);
}
