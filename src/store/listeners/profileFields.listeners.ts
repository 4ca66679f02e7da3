import { DEFAULT_PROFILE_FIELDS, isFieldPublished } from '@clubroom/domain';
import { createSelector } from '@reduxjs/toolkit';
import { membersApi } from '../../api/members.api';
import { profilesApi } from '../../api/profiles.api';
import { memberDeactivated } from '../../reducers/session.reducer';
import { createLiveSelector } from '../liveQueries';
import type { AppStartListening } from '../storeTypes';

const selectDefinitions = createLiveSelector(profilesApi.endpoints.getProfileFields);
const selectFieldShards = createLiveSelector(membersApi.endpoints.getFieldShards);

/** Undefined until the definitions have loaded. */
const selectPublishedFieldIds = createSelector([selectDefinitions], ({ value }) =>
  (value === null ? DEFAULT_PROFILE_FIELDS : value?.fields)
    ?.filter(isFieldPublished)
    .map(({ id }) => id),
);

/**
 * Synchronizes the field shards once when a field becomes private or is retired. Its cached values
 * would otherwise stay on the device until a screen subscribes to the shards.
 */
export function registerProfileFieldListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) => {
      const previousIds = selectPublishedFieldIds(previousState) ?? [];
      const fieldIds = selectPublishedFieldIds(state);
      return fieldIds !== undefined && previousIds.some((id) => !fieldIds.includes(id));
    },
    effect: async (_action, { dispatch, condition }) => {
      const subscription = dispatch(membersApi.endpoints.getFieldShards.initiate(undefined));
      await condition(
        (action, state) => memberDeactivated.match(action) || !selectFieldShards(state).isStale,
      );
      subscription.unsubscribe();
    },
  });
}
