import type { AppStartListening } from '../storeTypes';

export function registerEventListeners(_startListening: AppStartListening): void {}
