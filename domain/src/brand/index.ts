export * from './defaultColors';
export * from './palette';
