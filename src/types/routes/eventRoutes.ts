export type EventRoutes = {
  Events: undefined;
  EventDetail: { eventId: string };
  EventAnswers: { eventId: string };
  /** `date` (`YYYY-MM-DD`) presets the start. */
  CreateEvent: { date: string | null };
  /** With `isDuplicate`, saving creates a new event. */
  EditEvent: { eventId: string; isDuplicate?: boolean };
};
