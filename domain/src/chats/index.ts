export * from './block';
export * from './channel';
export * from './chatPref';
export * from './summarizeMessage';
export * from './unreadCount';
