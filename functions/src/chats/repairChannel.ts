import { collections, DomainError, isChannelParticipant, toEpochMs } from '@clubroom/domain';
import type { CallableInvocation } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { updateChannel } from './updateChannel';

/** Updates the channel as the trigger of its latest message write would have. */
export async function repairChannel(
  { firestore }: FunctionsContext,
  { input: { channelId }, caller }: CallableInvocation<'repairChannel'>,
): Promise<void> {
  if (!isChannelParticipant(caller, channelId))
    throw new DomainError(
      'permission_denied',
      `caller is not a participant: channelId=${channelId}`,
    );
  const { docs } = await firestore
    .collection(collections.messages.getPath(channelId))
    .orderBy('updatedAt', 'desc')
    .limit(1)
    .get();
  if (docs[0]) await updateChannel(firestore, channelId, toEpochMs(docs[0].updateTime));
}
