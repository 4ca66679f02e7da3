export * from './adminCallables';
export * from './decodeRosterFile';
export * from './membershipEnd';
export * from './organizationSettings';
export * from './report';
export * from './rosterEntry';
export * from './rosterImport';
export * from './serviceStatus';
