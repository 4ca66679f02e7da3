export * from './member';
export * from './memberCallables';
