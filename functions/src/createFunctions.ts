import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { FunctionExports } from './core/FunctionExports';
import type { FunctionsContext, FunctionsServices } from './core/FunctionsContext';
import { createAdminFunctions } from './admin/createAdminFunctions';
import { createAuthFunctions } from './auth/createAuthFunctions';
import { createChatFunctions } from './chats/createChatFunctions';
import { createDeletionFunctions } from './deletion/createDeletionFunctions';
import { createEventFunctions } from './events/createEventFunctions';
import { createFeedFunctions } from './feed/createFeedFunctions';
import { createGroupFunctions } from './groups/createGroupFunctions';
import { createMediaFunctions } from './media/createMediaFunctions';
import { createMemberFunctions } from './members/createMemberFunctions';
import { createMessageFunctions } from './messages/createMessageFunctions';
import { createPushFunctions } from './push/createPushFunctions';
import { createSharingFunctions } from './sharing/createSharingFunctions';

/** Builds every Cloud Function on the `services` that the entry point passes. */
export function createFunctions(services: FunctionsServices): FunctionExports {
  const app = initializeApp();
  const context: FunctionsContext = {
    ...services,
    auth: getAuth(app),
    firestore: getFirestore(app),
  };
  return {
    ...createAdminFunctions(context),
    ...createAuthFunctions(context),
    ...createChatFunctions(context),
    ...createDeletionFunctions(context),
    ...createEventFunctions(context),
    ...createFeedFunctions(context),
    ...createGroupFunctions(context),
    ...createMediaFunctions(context),
    ...createMemberFunctions(context),
    ...createMessageFunctions(context),
    ...createPushFunctions(context),
    ...createSharingFunctions(context),
  };
}
