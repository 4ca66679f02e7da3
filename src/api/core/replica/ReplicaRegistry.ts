import type { Auth } from 'firebase/auth';
import type { OfflineCache } from '../../../services/storage/OfflineCache';
import type { ReplicatedDocument } from '../../../services/storage/ReplicaStore';
import type { Grant } from '../grants';
import { Replica } from './Replica';
import type { ReplicaBinding } from './watchScope';

interface OpenReplica {
  replica: Replica<ReplicatedDocument>;
  referenceCount: number;
}

export interface ReplicaReference<TDocument extends ReplicatedDocument> {
  replica: Replica<TDocument>;
  release: () => void;
}

/** Shares one replica among all lists of a scope. */
export class ReplicaRegistry {
  private readonly entries = new Map<string, OpenReplica>();

  constructor(
    private readonly offlineCache: OfflineCache,
    private readonly auth: Auth,
  ) {}

  acquireReplica<TDocument extends ReplicatedDocument>(
    binding: ReplicaBinding<TDocument>,
  ): ReplicaReference<TDocument> {
    const key = [binding.memberId, binding.tableKey, binding.resultKey].join();
    const entry =
      this.entries.get(key) ??
      this.createEntry(binding as unknown as ReplicaBinding<ReplicatedDocument>);
    const replica = entry.replica as unknown as Replica<TDocument>;
    this.entries.set(key, entry);
    entry.referenceCount++;
    if (replica.binding.version !== binding.version) replica.reset(binding);
    const release = (): void => {
      if (--entry.referenceCount > 0) return;
      this.entries.delete(key);
      replica.close();
    };
    return { replica, release };
  }

  /** Returns the open replicas of the table `tableKey`. */
  listReplicas(memberId: string, tableKey: string): Replica<ReplicatedDocument>[] {
    return [...this.entries.values()]
      .map(({ replica }) => replica)
      .filter(({ binding }) => binding.memberId === memberId && binding.tableKey === tableKey);
  }

  /** Empties the replicas that depend on `grants`, so that a late response is not stored. */
  revokeGrants(grants: Grant[]): void {
    for (const [key, { replica }] of this.entries)
      if (grants.some((grant) => (key + replica.binding.version).includes(grant))) replica.reset();
  }

  private createEntry(binding: ReplicaBinding<ReplicatedDocument>): OpenReplica {
    return { replica: new Replica(this.offlineCache, this.auth, binding), referenceCount: 0 };
  }
}
