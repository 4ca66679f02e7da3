import { expireMutes, measureServerClock } from '../chats/muteExpiry';
import { cacheReadState, syncReadCursors, syncUnreadCounts } from '../chats/syncReadState';
import type { AppStartListening } from '../storeTypes';
import { registerSessionTask, type SessionTask } from './registerSessionTask';

const SESSION_TASKS: SessionTask[] = [
  cacheReadState,
  expireMutes,
  measureServerClock,
  syncReadCursors,
  syncUnreadCounts,
];

export function registerChatListeners(startListening: AppStartListening): void {
  for (const runTask of SESSION_TASKS) registerSessionTask(startListening, runTask);
}
