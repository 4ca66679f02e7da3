export * from './allocation';
export * from './attendees';
export * from './eventMessage';
export * from './rsvp';
export * from './rsvpPermissions';
