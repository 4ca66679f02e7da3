import {
  countFieldValues,
  type FieldIndex,
  type FieldShard,
  type IndexedValue,
  type ProfileField,
} from '@clubroom/domain';
import { useMemo } from 'react';
import { membersApi } from '../../api/members.api';
import { getFieldIndex, selectListedMembers } from '../../store/members/directorySelectors';
import { useAppSelector } from '../useAppStore';
import { useSubscription, type Subscription } from '../useSubscription';
import { useProfileFields } from './useProfileFields';

const NO_FIELDS: ProfileField[] = [];
const NO_SHARDS: FieldShard[] = [];

/**
 * Synchronizes the published values while it is mounted, and joins them with the listed members.
 * Until they have loaded, `index` has names only.
 */
export function useFieldIndex(): Omit<Subscription<never>, 'value'> & {
  index: FieldIndex;
  hasValues: boolean;
} {
  const members = useAppSelector(selectListedMembers);
  const fields = useProfileFields();
  const shards = useSubscription(membersApi.endpoints.getFieldShards, undefined);
  return {
    index: getFieldIndex(members, fields.value ?? NO_FIELDS, shards.value ?? NO_SHARDS),
    hasValues: fields.value !== undefined && shards.value !== undefined,
    isLoading: fields.isLoading || shards.isLoading,
    isStale: fields.isStale || shards.isStale,
    error: fields.error ?? shards.error,
    retry: () => {
      fields.retry();
      shards.retry();
    },
  };
}

/** Returns the values of `fieldId` that listed members have, most frequent first. */
export function useFieldValueCounts(fieldId: string): IndexedValue[] {
  const { members } = useFieldIndex().index;
  return useMemo(() => countFieldValues(members, fieldId), [members, fieldId]);
}
