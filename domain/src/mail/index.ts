export * from './emailPreferences';
export * from './invitationCallables';
export * from './joinLink';
export * from './mailing';
export * from './mailSettings';
