export type EventRoutes = {
  Events: undefined;
  EventDetail: { eventId: string };
};
