export * from './moderationCallables';
export * from './sanction';
export * from './writeRestriction';
