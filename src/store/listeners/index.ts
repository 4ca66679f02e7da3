import type { AppStartListening } from '../storeTypes';
import { registerChatListeners } from './chats.listeners';
import { registerConnectivityListeners } from './connectivity.listeners';
import { registerEventListeners } from './events.listeners';
import { registerMediaListeners } from './media.listeners';
import { registerOutboxListeners } from './outbox.listeners';
import { registerPublicSettingsListeners } from './publicSettings.listeners';
import { registerPushListeners } from './push.listeners';
import { registerSessionListeners } from './session.listeners';
import { registerSettingsChangeListeners } from './settingsChanges.listeners';
import { registerSubscriptionListeners } from './subscriptions.listeners';
import { registerVoiceListeners } from './voice.listeners';
import { registerWelcomeListeners } from './welcome.listeners';

export function registerListeners(startListening: AppStartListening): void {
  registerConnectivityListeners(startListening);
  registerSessionListeners(startListening);
  registerSubscriptionListeners(startListening);
  registerChatListeners(startListening);
  registerEventListeners(startListening);
  registerMediaListeners(startListening);
  registerVoiceListeners(startListening);
  registerOutboxListeners(startListening);
  registerSettingsChangeListeners(startListening);
  registerPublicSettingsListeners(startListening);
  registerPushListeners(startListening);
  registerWelcomeListeners(startListening);
}
