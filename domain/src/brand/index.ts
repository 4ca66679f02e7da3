export * from './appearance';
export * from './defaultColors';
export * from './palette';
