import { isFieldPublished, type FieldValues } from '@clubroom/domain';
import { useMemo } from 'react';
import { membersApi } from '../../api/members.api';
import { parseFieldShard } from '../../store/members/directorySelectors';
import { useSubscription } from '../useSubscription';
import { useProfileFields } from './useProfileFields';

/** Returns the published values of `memberId`, or undefined until the device has the fields. */
export function useDirectoryFieldValues(memberId: string): FieldValues | undefined {
  const fields = useProfileFields().value;
  const shards = useSubscription(membersApi.endpoints.getFieldShards, undefined).value;
  return useMemo(() => {
    if (fields === undefined || shards === undefined) return undefined;
    const publishedIds = fields.filter(isFieldPublished).map(({ id }) => id);
    return Object.fromEntries(
      shards
        .filter(
          ({ fieldId, entries }) => publishedIds.includes(fieldId) && entries.includes(memberId),
        )
        .flatMap((shard) => {
          const values = parseFieldShard(shard).entries[memberId];
          return Array.isArray(values) ? [[shard.fieldId, values]] : [];
        }),
    );
  }, [fields, shards, memberId]);
}
