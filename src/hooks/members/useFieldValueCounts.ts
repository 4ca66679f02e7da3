import { countFieldValues, type IndexedValue } from '@clubroom/domain';
import { useMemo } from 'react';
import { useFieldIndex } from './useFieldIndex';

/** Returns the values of `fieldId` that listed members have, most frequent first. */
export function useFieldValueCounts(fieldId: string): IndexedValue[] {
  const { members } = useFieldIndex().index;
  return useMemo(() => countFieldValues(members, fieldId), [members, fieldId]);
}
