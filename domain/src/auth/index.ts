export * from './account';
export * from './authCallables';
export * from './emailChange';
export * from './emailCode';
export * from './passkey';
export * from './session';
