import type { CalendarEntry, CalendarService } from '../../src/services/CalendarService';

const STORAGE_KEY = 'FakeCalendar';

type StoredEntry = CalendarEntry & { id: string };

/** With `localStorage` as `storage`, it outlasts a reload and a sign-out, like a phone's calendar. */
export class FakeCalendar implements CalendarService {
  constructor(
    private readonly storage: Record<string, string>,
    private readonly generateId: () => string,
  ) {}

  listEntries(): StoredEntry[] {
    return JSON.parse(this.storage[STORAGE_KEY] ?? '[]') as StoredEntry[];
  }

  findEntryId({ url }: CalendarEntry): Promise<string | null> {
    return Promise.resolve(this.listEntries().find((entry) => entry.url === url)?.id ?? null);
  }

  createEntry(entry: CalendarEntry): Promise<string> {
    const id = this.generateId();
    this.replaceEntry(id, [{ ...entry, id }]);
    return Promise.resolve(id);
  }

  updateEntry(id: string, entry: CalendarEntry): Promise<boolean> {
    const isStored = this.listEntries().some((storedEntry) => storedEntry.id === id);
    if (isStored) this.replaceEntry(id, [{ ...entry, id }]);
    return Promise.resolve(isStored);
  }

  removeEntry(id: string): Promise<void> {
    this.replaceEntry(id, []);
    return Promise.resolve();
  }

  private replaceEntry(id: string, replacements: StoredEntry[]): void {
    const otherEntries = this.listEntries().filter((entry) => entry.id !== id);
    this.storage[STORAGE_KEY] = JSON.stringify([...otherEntries, ...replacements]);
  }
}
