import { collections, postSchema, type Account, type SettingsChanges } from '@clubroom/domain';
import { difference } from 'es-toolkit/array/difference';
import { uniq } from 'es-toolkit/array/uniq';
import { appearanceApi } from '../../api/appearance.api';
import { hasFieldShardsBefore } from '../../api/directory/createFieldShardSource';
import { VISIBLE_GROUPS_KEY } from '../../api/groups.api';
import { membersApi } from '../../api/members.api';
import { settingsChangesApi } from '../../api/settingsChanges.api';
import type { RootState } from '../../reducers';
import { memberDeactivated, selectAccount } from '../../reducers/session.reducer';
import type { OfflineCache } from '../../services/storage/OfflineCache';
import { createLiveSelector, subscribeToLiveQuery } from '../liveQueries';
import type { AppStartListening } from '../storeTypes';

const selectChanges = createLiveSelector(settingsChangesApi.endpoints.getSettingsChanges);
const selectFieldShards = createLiveSelector(membersApi.endpoints.getFieldShards);

/** Returns undefined until the document has loaded, and 0 for a setting that never changed. */
function selectChangeTime(state: RootState, field: keyof SettingsChanges): number | undefined {
  const { value } = selectChanges(state);
  return value === null ? 0 : value?.[field];
}

function isTimeAdvanced(
  state: RootState,
  previousState: RootState,
  field: keyof SettingsChanges,
): boolean {
  return (
    (selectChangeTime(state, field) ?? 0) > (selectChangeTime(previousState, field) ?? Infinity)
  );
}

/** The change names no group, so this removes each unjoined one whose posts the member has read. */
async function removeUnjoinedGroups(offlineCache: OfflineCache, account: Account): Promise<void> {
  await offlineCache.removeReferences(account.id, [VISIBLE_GROUPS_KEY]);
  const location = { schema: postSchema, tableKey: collections.posts.getPath(), resultKey: null };
  const posts = await offlineCache.withView(account.id, location, (view) =>
    view.readAllDocuments(),
  );
  const groupIds = difference(
    uniq(posts.flatMap(({ groupId }) => groupId ?? [])),
    account.groupIds,
  );
  if (groupIds.length > 0) await offlineCache.removeReferences(account.id, groupIds);
}

export function registerSettingsChangeListeners(startListening: AppStartListening): void {
  // The subscription lasts for the session, because the CDN may still serve the earlier brand.
  startListening({
    predicate: (_action, state, previousState) =>
      isTimeAdvanced(state, previousState, 'appearanceChangedAt'),
    effect: (_action, { dispatch }) => {
      dispatch(subscribeToLiveQuery(appearanceApi.endpoints.getAppearance, undefined));
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      isTimeAdvanced(state, previousState, 'groupUnlistedAt'),
    effect: async (_action, api) => {
      const account = selectAccount(api.getState());
      if (account) await removeUnjoinedGroups(api.extra.offlineCache, account);
    },
  });

  // A withdrawn field's values would otherwise stay cached until a screen subscribes to the shards.
  startListening({
    predicate: (_action, state, previousState) =>
      selectChangeTime(state, 'fieldWithdrawnAt') !==
      selectChangeTime(previousState, 'fieldWithdrawnAt'),
    effect: async (_action, api) => {
      const account = selectAccount(api.getState());
      const withdrawnAt = selectChangeTime(api.getState(), 'fieldWithdrawnAt');
      if (!account || !withdrawnAt) return;
      if (!(await hasFieldShardsBefore(api.extra, account.id, withdrawnAt))) return;
      const unsubscribe = api.dispatch(
        subscribeToLiveQuery(membersApi.endpoints.getFieldShards, undefined),
      );
      await api.condition(
        (action, state) => memberDeactivated.match(action) || !selectFieldShards(state).isStale,
      );
      unsubscribe();
    },
  });
}
