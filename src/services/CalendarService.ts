export interface CalendarEntry {
  title: string;
  startsAt: number;
  endsAt: number;
  timezone: string;
  isAllDay: boolean;
  location: string;
  description: string;
  /** The event's link. It identifies the entry after a sign-out has cleared the stored id. */
  url: string;
}

/** The member's personal calendar. Every function requires the calendar permission. */
export interface CalendarService {
  /** Returns the id of an entry that has the `url` of `entry`, at about its time. */
  findEntryId: (entry: CalendarEntry) => Promise<string | null>;
  /** Returns the new entry's id. Throws `no_calendar` if no calendar is writable. */
  createEntry: (entry: CalendarEntry) => Promise<string>;
  /** Returns false if the entry no longer exists. */
  updateEntry: (entryId: string, entry: CalendarEntry) => Promise<boolean>;
  /** Does nothing if the entry no longer exists. */
  removeEntry: (entryId: string) => Promise<void>;
}
