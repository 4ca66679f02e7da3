export * from './dateOption';
export * from './poll';
export * from './pollInput';
