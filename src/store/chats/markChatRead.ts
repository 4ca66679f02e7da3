import { chatRead } from '../../reducers/chats.reducer';
import type { AppThunk } from '../storeTypes';
import { selectUnreadEstimate } from './channelSelectors';

/** Moves the read cursor of `channelId` to its last message. */
export function markChatRead(channelId: string): AppThunk {
  return (dispatch, getState) => {
    const range = selectUnreadEstimate(getState(), channelId)?.range;
    if (range) dispatch(chatRead({ channelId, cursor: range.end }));
  };
}
