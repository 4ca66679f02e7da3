export * from './pushCallables';
export * from './pushTarget';
