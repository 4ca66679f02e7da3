import { DAY_MS, MINUTE_MS, type Account } from '@clubroom/domain';
import { noop, range } from 'es-toolkit';
import { buildAccount } from '../../../builders/account';
import { runQuery, type FakeDocument, type FakeQuery } from './fakeQueries';

export const GROUP_IDS = ['group-a', 'group-b', 'group-c'];

/** One collection of items, which the account reads by group. */
export class FakeServer {
  readonly items = new Map<string, FakeDocument>();
  account: Account;
  onChange = noop;
  isCountUnavailable = false;
  private readonly resultsByQuery = new Map<FakeQuery, FakeDocument[]>();
  private createdCount = 0;
  private responseCount = 0;

  /** The items are a day old, and each timestamp is shared by 7 of them. */
  constructor(
    itemCount: number,
    private readonly groupIds = GROUP_IDS,
    private readonly latenciesMs = [10],
  ) {
    this.account = buildAccount({ groupIds });
    for (const index of range(itemCount))
      this.createItem(DAY_MS - Math.floor(index / 7) * MINUTE_MS);
  }

  getLatencyMs() {
    return this.latenciesMs[this.responseCount++ % this.latenciesMs.length];
  }

  /** Counts from the oldest item, and wraps around. */
  getItem(index: number) {
    return [...this.items.values()].at(index % this.items.size)!;
  }

  readQuery(query: FakeQuery) {
    const { filter } = query.constraints.find(({ filter }) => filter?.field === 'groupId')!;
    if ((filter!.value as string[]).some((id) => !this.account.groupIds.includes(id)))
      throw { code: 'permission-denied' };
    const result = this.resultsByQuery.get(query) ?? runQuery(query, [...this.items.values()]);
    this.resultsByQuery.set(query, result);
    return result;
  }

  /** The write commits `lagMs` after its request time. */
  createItem(lagMs = 0) {
    const index = this.createdCount++;
    const fields = {
      // The ids are not in the order of creation.
      id: `item-${(index * 7919) % 10_007}`,
      groupId: this.groupIds[(index % 4) % this.groupIds.length],
      createdAt: Date.now() - lagMs,
    };
    this.updateItem({ ...fields, revision: 0, isPinned: false, pinnedAt: null }, {}, lagMs);
  }

  updateItem(item, fields: object = {}, lagMs = 0) {
    const updatedAt = Date.now() - lagMs;
    this.items.set(item.id, { ...item, ...fields, revision: item.revision + 1, updatedAt });
    this.publishChange();
  }

  deleteItem({ id }: FakeDocument) {
    this.items.delete(id);
    const deletedAt = Math.max(Date.now(), (this.account.deletionTimes.items ?? 0) + 1);
    this.updateAccount({ deletionTimes: { items: deletedAt } });
  }

  updateAccount(fields: Partial<Account>) {
    this.account = { ...this.account, ...fields };
    this.publishChange();
  }

  private publishChange() {
    this.resultsByQuery.clear();
    this.onChange();
  }
}
