import { appearanceApi } from '../../api/appearance.api';
import { blocksApi } from '../../api/blocks.api';
import { chatsApi } from '../../api/chats.api';
import { groupsApi } from '../../api/groups.api';
import { membersApi } from '../../api/members.api';
import { membershipsApi } from '../../api/memberships.api';
import { profilesApi } from '../../api/profiles.api';
import { memberActivated } from '../../reducers/session.reducer';
import { subscribeToLiveQuery, type LiveEndpointActions } from '../liveQueries';
import type { AppStartListening } from '../storeTypes';

/** Every screen needs these: for the chat badge, for names, for the brand, and to collapse blocked members. */
const SESSION_ENDPOINTS: LiveEndpointActions<undefined>[] = [
  chatsApi.endpoints.listDirectChannels,
  chatsApi.endpoints.listGroupChannels,
  chatsApi.endpoints.listChatPrefs,
  membershipsApi.endpoints.getOwnMemberships,
  blocksApi.endpoints.getBlocks,
  groupsApi.endpoints.getJoinedGroups,
  membersApi.endpoints.getDirectory,
  appearanceApi.endpoints.getAppearance,
  // Reports a private or retired field, whose cached values must leave the device.
  profilesApi.endpoints.getProfileFields,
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
