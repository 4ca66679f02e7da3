import type { AppStartListening } from '../storeTypes';
import { registerChatListeners } from './chats.listeners';
import { registerConnectivityListeners } from './connectivity.listeners';
import { registerDraftListeners } from './drafts.listeners';
import { registerEventListeners } from './events.listeners';
import { registerMediaListeners } from './media.listeners';
import { registerMessageListeners } from './messages.listeners';
import { registerPublicSettingsListeners } from './publicSettings.listeners';
import { registerPushListeners } from './push.listeners';
import { registerSessionListeners } from './session.listeners';
import { registerSubscriptionListeners } from './subscriptions.listeners';

export function registerListeners(startListening: AppStartListening): void {
  registerConnectivityListeners(startListening);
  registerDraftListeners(startListening);
  registerSessionListeners(startListening);
  registerSubscriptionListeners(startListening);
  registerChatListeners(startListening);
  registerEventListeners(startListening);
  registerMediaListeners(startListening);
  registerMessageListeners(startListening);
  registerPublicSettingsListeners(startListening);
  registerPushListeners(startListening);
}
