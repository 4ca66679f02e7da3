export * from './group';
export * from './groupCallables';
