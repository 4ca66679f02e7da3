export * from './block';
export * from './channel';
export * from './channelConsistency';
export * from './chatHistory';
export * from './chatPref';
export * from './newChatPolicy';
export * from './summarizeMessage';
export * from './unreadCount';
