export * from './account';
export * from './authCallables';
export * from './emailCode';
export * from './passkey';
export * from './session';
