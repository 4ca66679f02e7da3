export * from './closedReason';
export * from './message';
export * from './messageActions';
export * from './messageCallables';
export * from './participantState';
export * from './pin';
