export * from './invitationCallables';
export * from './joinLink';
export * from './mailing';
