import { DEFAULT_PROFILE_FIELDS, type FieldValues, type ProfileField } from '@clubroom/domain';
import { profilesApi } from '../../api/profiles.api';
import { useSubscription, type Subscription } from '../useSubscription';

const NO_VALUES: FieldValues = {};

/** Subscribes to the field definitions, in display order and including the retired ones. */
export function useProfileFields(): Subscription<ProfileField[]> {
  const { value, ...subscription } = useSubscription(
    profilesApi.endpoints.getProfileFields,
    undefined,
  );
  return { ...subscription, value: value === null ? DEFAULT_PROFILE_FIELDS : value?.fields };
}

/** Subscribes to the signed-in member's values, including those that are in no shard. */
export function useOwnValues(): Subscription<FieldValues> {
  const { value, ...subscription } = useSubscription(profilesApi.endpoints.getOwnValues, undefined);
  return { ...subscription, value: value === null ? NO_VALUES : value?.values };
}
