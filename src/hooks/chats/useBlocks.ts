import type { Block } from '@clubroom/domain';
import { blocksApi } from '../../api/blocks.api';
import { useMemberId } from '../useAccount';
import { useSubscription, type Subscription } from '../useSubscription';

export function useBlocks(): Subscription<Block[]> {
  return useSubscription(blocksApi.endpoints.getBlocks, { memberId: useMemberId() });
}
