export * from './message';
export * from './outboxMessage';
export * from './participantState';
export * from './reaction';
