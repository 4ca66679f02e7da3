import { collections } from '@clubroom/domain';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableInvocation } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';

export async function setSignUpPolicy(
  context: FunctionsContext,
  { input: { signUpPolicy }, caller }: CallableInvocation<'setSignUpPolicy'>,
): Promise<void> {
  const batch = context.firestore.batch();
  batch.set(
    context.firestore.doc(collections.organizationSettings.getDocumentPath()),
    { signUpPolicy },
    { merge: true },
  );
  writeAuditEntry(context, batch, {
    groupId: null,
    actorId: caller.id,
    action: signUpPolicy === 'open' ? 'sign_up_opened' : 'sign_up_restricted',
    targetId: null,
  });
  await batch.commit();
}
