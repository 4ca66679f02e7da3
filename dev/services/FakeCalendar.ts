import { randomUUID } from 'expo-crypto';
import type { CalendarEntry, CalendarService } from '../../src/services/CalendarService';

const KEY_PREFIX = 'FakeCalendar/';

/** A calendar in `localStorage`. Like a phone's, it outlasts a reload and a sign-out. */
export class FakeCalendar implements CalendarService {
  listEntries(): (CalendarEntry & { id: string })[] {
    return Object.entries<string>(localStorage)
      .filter(([key]) => key.startsWith(KEY_PREFIX))
      .map(([id, json]) => ({ ...(JSON.parse(json) as CalendarEntry), id }));
  }

  findEntryId({ url }: CalendarEntry): Promise<string | null> {
    return Promise.resolve(this.listEntries().find((entry) => entry.url === url)?.id ?? null);
  }

  createEntry(entry: CalendarEntry): Promise<string> {
    const entryId = KEY_PREFIX + randomUUID();
    localStorage.setItem(entryId, JSON.stringify(entry));
    return Promise.resolve(entryId);
  }

  updateEntry(entryId: string, entry: CalendarEntry): Promise<boolean> {
    const isStored = localStorage.getItem(entryId) !== null;
    if (isStored) localStorage.setItem(entryId, JSON.stringify(entry));
    return Promise.resolve(isStored);
  }

  removeEntry(entryId: string): Promise<void> {
    localStorage.removeItem(entryId);
    return Promise.resolve();
  }
}
