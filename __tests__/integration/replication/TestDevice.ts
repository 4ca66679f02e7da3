import { terminate } from 'firebase/firestore';
import { loadListPage, subscribeToLiveQuery } from '../../../src/store/liveQueries';
import { createMemoryStorage } from '../../builders/services';
import { startTestStore } from '../../support/testStore';
import { endpoints, type ListCase } from './listCases';

/** The app's real store, with a set of open lists that it reopens after each restart. */
export class TestDevice {
  app: Awaited<ReturnType<typeof startTestStore>>;
  isOnline = true;
  private readonly unsubscribersByList = new Map<ListCase, () => void>();

  constructor(private readonly member: { id: string }) {}

  get openLists() {
    return [...this.unsubscribersByList.keys()];
  }

  /** Terminates a running app at once, and starts it without the cache entries that `isEvicted`. */
  async restartApp(isEvicted: (key: string, index: number) => boolean = () => false) {
    const entries = [...(this.app?.storage.entries ?? [])].filter(
      ([key], index) => !(key.startsWith('cache/') && isEvicted(key, index)),
    );
    await this.stopApp();
    // Without a cached account, the app starts only online.
    this.isOnline ||= !entries.some(([key]) => key.endsWith('/accounts'));
    const storage = createMemoryStorage(Object.fromEntries(entries));
    this.app = await startTestStore(this.member, { storage, isOnline: this.isOnline });
    const { openLists } = this;
    this.unsubscribersByList.clear();
    for (const list of openLists) this.openList(list);
  }

  async stopApp() {
    if (!this.app) return;
    this.app.stopStore();
    // The lists close in microtasks, and a terminated client throws at a new listener.
    await new Promise(setImmediate);
    await terminate(this.app.services.firebase.firestore);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.app.setOnline(isOnline);
  }

  openList(list: ListCase) {
    if (this.unsubscribersByList.has(list)) return;
    const subscription = subscribeToLiveQuery(endpoints[list.name], list.argument);
    this.unsubscribersByList.set(list, this.app.store.dispatch(subscription));
  }

  closeList(list: ListCase) {
    this.unsubscribersByList.get(list)?.();
    this.unsubscribersByList.delete(list);
  }

  getListState({ name, argument }: ListCase) {
    return endpoints[name].select(argument)(this.app.store.getState()).data ?? { isStale: true };
  }

  /** Requests the next page of each open list in both directions. Returns false if none has one. */
  loadPages() {
    const states = this.openLists
      .map((list) => this.getListState(list))
      .filter(({ value }) => value?.hasOlder || value?.hasNewer);
    for (const { queryId } of states) {
      this.app.store.dispatch(loadListPage(queryId, 'older'));
      this.app.store.dispatch(loadListPage(queryId, 'newer'));
    }
    return states.length > 0;
  }
}
