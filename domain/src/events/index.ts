export * from './eventCallables';
