import type { CallableHandler } from '../core/createCallable';

export const getDeletionStatus: CallableHandler<'getDeletionStatus'> = async (
  { firestore },
  { input: { memberId } },
) => {
  const member = await firestore.doc(`members/${memberId}`).get();
  return { isDeleted: member.get('status') === 'deleted' };
};
