import { getChannelKind, getChatHistoryStart } from '@clubroom/domain';
import { selectAccount } from '../../reducers/session.reducer';
import { useAppSelector } from '../useAppStore';
import { useMultiChat } from './useMultiChat';

/** Returns true if the member cannot read `channelId` from its beginning. */
export function useIsHistoryCutOff(channelId: string): boolean {
  const chat = useMultiChat(channelId);
  // The first participants of a multi-person chat have its creation as their history start.
  const beginningAt = getChannelKind(channelId) === 'multi' ? (chat?.createdAt ?? Infinity) : 0;
  return useAppSelector((state) => {
    const account = selectAccount(state);
    return account !== null && (getChatHistoryStart(account, channelId) ?? 0) > beginningAt;
  });
}
