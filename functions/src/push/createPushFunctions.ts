import { onDocumentWritten } from 'firebase-functions/firestore';
import { createCallable } from '../core/createCallable';
import type { FunctionExports } from '../core/FunctionExports';
import type { FunctionsContext } from '../core/FunctionsContext';
import { registerDeviceToken } from './registerDeviceToken';
import { syncDeviceTokens } from './syncDeviceTokens';
import { unregisterDeviceToken } from './unregisterDeviceToken';

export function createPushFunctions(context: FunctionsContext): FunctionExports {
  return {
    registerDeviceToken: createCallable(context, 'registerDeviceToken', registerDeviceToken),
    unregisterDeviceToken: createCallable(context, 'unregisterDeviceToken', unregisterDeviceToken),
    onMemberSettingsWritten: onDocumentWritten(
      { document: 'memberSettings/{memberId}', retry: true },
      ({ params }) => syncDeviceTokens(context, params.memberId),
    ),
  };
}
