export * from './event';
export * from './eventCallables';
