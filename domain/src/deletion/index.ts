export * from './deletionCallables';
export * from './deletionRequest';
