import type { AppStartListening } from '../storeTypes';

export function registerChatListeners(_startListening: AppStartListening): void {}
