import type { Block } from '@clubroom/domain';
import { blocksApi } from '../../api/blocks.api';
import { useSubscription, type Subscription } from '../useSubscription';

export function useBlocks(): Subscription<Block[]> {
  return useSubscription(blocksApi.endpoints.getBlocks, undefined);
}
