export * from './inboxEntry';
export * from './notification';
export * from './notificationLevel';
