export * from './deviceToken';
export * from './memberSettings';
export * from './pushCallables';
export * from './pushTarget';
