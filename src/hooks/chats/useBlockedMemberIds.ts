import { useMemo } from 'react';
import { useBlocks } from './useBlocks';

export function useBlockedMemberIds(): ReadonlySet<string> {
  const blocks = useBlocks().value;
  return useMemo(() => new Set(blocks?.map(({ blockedMemberId }) => blockedMemberId)), [blocks]);
}
