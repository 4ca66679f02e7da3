export * from './calendarSubscription';
export * from './event';
export * from './eventCallables';
export * from './eventDates';
export * from './eventFields';
export * from './eventPermissions';
export * from './recurrence';
export * from './timezoneDatabase';
