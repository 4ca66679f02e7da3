import { getChatHistoryStart } from '@clubroom/domain';
import { selectAccount } from '../../reducers/session.reducer';
import { useAppSelector } from '../useAppStore';

/** Returns true if the member cannot read `channelId` from its beginning. */
export function useIsHistoryCutOff(channelId: string): boolean {
  return useAppSelector((state) => {
    const account = selectAccount(state);
    return account !== null && getChatHistoryStart(account, channelId) !== null;
  });
}
