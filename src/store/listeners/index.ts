import type { AppStartListening } from '../storeTypes';
import { registerChatListeners } from './chats.listeners';
import { registerConnectivityListeners } from './connectivity.listeners';
import { registerDraftListeners } from './drafts.listeners';
import { registerEventListeners } from './events.listeners';
import { registerMediaListeners } from './media.listeners';
import { registerMemberListeners } from './members.listeners';
import { registerMessageListeners } from './messages.listeners';
import { registerPublicSettingsListeners } from './publicSettings.listeners';
import { registerPushListeners } from './push.listeners';
import { registerSessionListeners } from './session.listeners';

export function registerListeners(startListening: AppStartListening): void {
  registerConnectivityListeners(startListening);
  registerDraftListeners(startListening);
  registerSessionListeners(startListening);
  registerChatListeners(startListening);
  registerEventListeners(startListening);
  registerMediaListeners(startListening);
  registerMemberListeners(startListening);
  registerMessageListeners(startListening);
  registerPublicSettingsListeners(startListening);
  registerPushListeners(startListening);
}
