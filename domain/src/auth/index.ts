export * from './account';
export * from './authCallables';
