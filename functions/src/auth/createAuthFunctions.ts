import { createCallable } from '../core/createCallable';
import type { FunctionExports } from '../core/FunctionExports';
import type { FunctionsContext } from '../core/FunctionsContext';
import { listPasskeys, removePasskey } from './passkeys/managePasskeys';
import { startPasskeyRegistration, verifyPasskeyRegistration } from './passkeys/registerPasskey';
import { startPasskeySignIn, verifyPasskeySignIn } from './passkeys/signInWithPasskey';
import { requestSignInCode, verifySignInCode } from './signInWithCode';

export function createAuthFunctions(context: FunctionsContext): FunctionExports {
  return {
    requestSignInCode: createCallable(context, 'requestSignInCode', requestSignInCode),
    verifySignInCode: createCallable(context, 'verifySignInCode', verifySignInCode),
    startPasskeySignIn: createCallable(context, 'startPasskeySignIn', startPasskeySignIn),
    verifyPasskeySignIn: createCallable(context, 'verifyPasskeySignIn', verifyPasskeySignIn),
    startPasskeyRegistration: createCallable(
      context,
      'startPasskeyRegistration',
      startPasskeyRegistration,
    ),
    verifyPasskeyRegistration: createCallable(
      context,
      'verifyPasskeyRegistration',
      verifyPasskeyRegistration,
    ),
    listPasskeys: createCallable(context, 'listPasskeys', listPasskeys),
    removePasskey: createCallable(context, 'removePasskey', removePasskey),
  };
}
