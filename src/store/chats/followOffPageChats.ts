import { chatsApi } from '../../api/chats.api';
import type { AppListenerApi } from '../storeTypes';
import { selectOffPageChannelIds } from './channelSelectors';

/** Holds a subscription to each channel of `selectOffPageChannelIds`, in place of loading its page. */
export async function followOffPageChats(api: AppListenerApi): Promise<never> {
  for (;;) {
    const channelIds = selectOffPageChannelIds(api.getState());
    const subscriptions = channelIds.map((channelId) =>
      api.dispatch(chatsApi.endpoints.getChannel.initiate({ channelId })),
    );
    await api.condition((_action, state) => selectOffPageChannelIds(state) !== channelIds);
    for (const subscription of subscriptions) subscription.unsubscribe();
  }
}
