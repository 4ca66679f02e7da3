import type { AppStartListening } from '../storeTypes';

export function registerMemberListeners(_startListening: AppStartListening): void {}
