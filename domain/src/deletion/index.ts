export * from './deletionCallables';
