import type { AppStartListening } from '../storeTypes';

export function registerMessageListeners(_startListening: AppStartListening): void {}
