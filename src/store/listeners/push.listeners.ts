import type { AppStartListening } from '../storeTypes';

export function registerPushListeners(_startListening: AppStartListening): void {}
