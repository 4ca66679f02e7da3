export * from './auditEntry';
export * from './group';
export * from './groupCallables';
export * from './groupPermissions';
export * from './membership';
export * from './membershipTransitions';
