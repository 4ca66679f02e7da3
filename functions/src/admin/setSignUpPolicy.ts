import { collections } from '@clubroom/domain';
import type { CallableInvocation } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { saveSettings } from './saveSettings';

export async function setSignUpPolicy(
  context: FunctionsContext,
  { input, caller }: CallableInvocation<'setSignUpPolicy'>,
): Promise<void> {
  const path = collections.organizationSettings.getDocumentPath();
  const action = input.signUpPolicy === 'open' ? 'sign_up_opened' : 'sign_up_restricted';
  await saveSettings(context, path, input, { actorId: caller.id, action });
}
