export * from './adminCallables';
export * from './organizationSettings';
export * from './rosterEntry';
