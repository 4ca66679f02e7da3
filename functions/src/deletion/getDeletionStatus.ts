import { collections } from '@clubroom/domain';
import type { CallableHandler } from '../core/CallableHandler';

export const getDeletionStatus: CallableHandler<'getDeletionStatus'> = async (
  { firestore },
  { input: { memberId } },
) => {
  const member = await firestore.doc(collections.members.getDocumentPath(memberId)).get();
  return { isDeleted: member.get('status') === 'deleted' };
};
