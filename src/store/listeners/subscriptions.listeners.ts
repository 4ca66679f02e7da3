import { blocksApi } from '../../api/blocks.api';
import { chatsApi } from '../../api/chats.api';
import { groupsApi } from '../../api/groups.api';
import { eventsApi } from '../../api/events.api';
import { membersApi } from '../../api/members.api';
import { settingsChangesApi } from '../../api/settingsChanges.api';
import { memberActivated } from '../../reducers/session.reducer';
import { subscribeToLiveQuery, type LiveEndpointActions } from '../liveQueries';
import type { AppStartListening } from '../storeTypes';

/** Every screen needs these: for the chat badge, for names, for the brand, and to collapse blocked members. */
const SESSION_ENDPOINTS: LiveEndpointActions<undefined>[] = [
  chatsApi.endpoints.listChannels,
  chatsApi.endpoints.listChatPrefs,
  blocksApi.endpoints.getBlocks,
  groupsApi.endpoints.getJoinedGroups,
  membersApi.endpoints.getDirectory,
  settingsChangesApi.endpoints.getSettingsChanges,
  // Keeps the next events available offline, also if the Feed is not shown.
  eventsApi.endpoints.getNextEvents,
];

/** The subscriptions end with the reset of the API state that follows `memberDeactivated`. */
export function registerSubscriptionListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: memberActivated,
    effect: (_action, { dispatch }) => {
      for (const endpoint of SESSION_ENDPOINTS) dispatch(subscribeToLiveQuery(endpoint, undefined));
    },
  });
}
