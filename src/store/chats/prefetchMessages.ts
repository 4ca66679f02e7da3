import { messagesApi } from '../../api/messages.api';
import type { AppThunk } from '../storeTypes';

/** Loads the newest page of `channelId` into the store and the offline cache. */
export function prefetchMessages(channelId: string): AppThunk {
  return (dispatch) => {
    const argument = { channelId, anchor: null };
    dispatch(messagesApi.endpoints.listMessages.initiate(argument)).unsubscribe();
  };
}
