import { attempt, uniq, without } from 'es-toolkit';
import { countRuleLookups, type DocumentAccess } from './countRuleLookups';
import type { ReadRequest, RequestMessage, ResponseMessage } from './messages';
import { FUNCTIONS_CALLER, type UsageCounts, type UsageKey, type UsageLedger } from './UsageLedger';

const INDEX_ENTRIES_PER_READ = 1000;

interface ListenTarget {
  access: DocumentAccess;
  /** The result's update times by document name. */
  versions: Map<string, string | undefined>;
  /** Null until the first snapshot. */
  billedVersions: Map<string, string | undefined> | null;
  isCurrent: boolean;
}

function parseDocumentName(documentName: string): DocumentAccess {
  return { collectionId: documentName.split('/').at(-2) ?? '', documentName, fields: [] };
}

function parseReadRequest({ documents = [], structuredQuery }: ReadRequest = {}): DocumentAccess[] {
  if (!structuredQuery) return documents.map(parseDocumentName);
  const fields = JSON.stringify(structuredQuery).match(/(?<="fieldPath":")[^"]+/g) ?? [];
  const collectionId = structuredQuery.from[0]?.collectionId ?? '';
  return [{ collectionId, documentName: '', fields: without(uniq(fields), '__name__') }];
}

/** Returns the member whose unsigned ID token is in `authorization`. The Admin SDK sends none. */
function parseMemberId(authorization: string): string | undefined {
  const payload = /Bearer [\w-]+\.([\w-]+)/.exec(authorization)?.[1] ?? '';
  const [, claims] = attempt(
    () => JSON.parse(Buffer.from(payload, 'base64url').toString()) as { sub?: string },
  );
  return claims?.sub;
}

/** Applies https://firebase.google.com/docs/firestore/pricing to the messages of one call or stream. */
export class CallMeter {
  private readonly caller: string;
  private readonly hasRules: boolean;
  private readonly targets = new Map<number, ListenTarget>();
  private readonly reusedTargetIds = new Set<number>();
  private query: DocumentAccess | undefined;
  private documentCount = 0;

  constructor(
    private readonly ledger: UsageLedger,
    authorization = '',
    adminCaller = FUNCTIONS_CALLER,
  ) {
    const memberId = parseMemberId(authorization);
    this.caller = memberId ?? adminCaller;
    this.hasRules = memberId !== undefined;
  }

  /** Bills a query's minimum of one read here, and further documents as they arrive. */
  handleRequest(request: RequestMessage): void {
    const { addTarget, structuredQuery, structuredAggregationQuery, writes } = request;
    if (writes) {
      const names = writes.flatMap((write) => write.update?.name ?? write.delete ?? []);
      this.billRequest('write', names.map(parseDocumentName), { writeCount: 1 });
    } else if (addTarget) {
      const [access] = parseReadRequest(addTarget.query ?? addTarget.documents);
      if (!access) return;
      const target: ListenTarget = {
        access,
        versions: new Map(),
        billedVersions: null,
        isCurrent: false,
      };
      const { targetId = 0 } = addTarget;
      if (this.targets.has(targetId)) this.reusedTargetIds.add(targetId);
      this.releaseListeners([targetId]);
      this.targets.set(targetId, target);
      this.ledger.loadingListeners.set(target, this.caller);
      this.billRequest('listen', [access], { readCount: 1 });
    } else {
      const accesses = parseReadRequest(structuredAggregationQuery ?? request);
      const kind = structuredAggregationQuery ? 'count' : structuredQuery ? 'query' : 'get';
      this.query = accesses[0];
      this.billRequest(kind, accesses, { readCount: 1 });
    }
  }

  handleResponse(response: ResponseMessage): void {
    if (!this.query) {
      this.applyDocumentChange(response);
      if (response.targetChange) this.applyTargetChange(response.targetChange);
    } else if (response.result) {
      const entryCount = Number(Object.values(response.result.aggregateFields)[0]?.integerValue);
      const readCount = (Math.ceil(entryCount / INDEX_ENTRIES_PER_READ) || 1) - 1;
      this.addCounts('count', this.query, { readCount });
    } else if (response.document && ++this.documentCount > 1) {
      this.addCounts('query', this.query, { readCount: 1 });
    }
  }

  /** Call it when no further response can arrive. */
  releaseListeners(targetIds = [...this.targets.keys()]): void {
    for (const target of this.getTargets(targetIds)) this.ledger.loadingListeners.delete(target);
    for (const targetId of targetIds) this.targets.delete(targetId);
  }

  private getTargets(targetIds: number[] = []): ListenTarget[] {
    return targetIds.flatMap((targetId) => this.targets.get(targetId) ?? []);
  }

  private applyDocumentChange(response: ResponseMessage): void {
    const { documentChange, documentDelete, documentRemove } = response;
    const removal = documentDelete ?? documentRemove;
    const name = documentChange?.document.name ?? removal?.document ?? '';
    for (const { versions } of this.getTargets(documentChange?.targetIds))
      versions.set(name, documentChange?.document.updateTime);
    for (const { versions } of this.getTargets((documentChange ?? removal)?.removedTargetIds))
      versions.delete(name);
  }

  private applyTargetChange(change: NonNullable<ResponseMessage['targetChange']>): void {
    const { targetChangeType = 'NO_CHANGE', targetIds = [] } = change;
    for (const target of this.getTargets(targetIds)) {
      if (targetChangeType === 'RESET') target.versions.clear();
      if (targetChangeType !== 'NO_CHANGE') target.isCurrent = targetChangeType === 'CURRENT';
    }
    // The SDK may have reused the id of a removed target before the emulator confirms the removal.
    if (targetChangeType === 'REMOVE')
      this.releaseListeners(targetIds.filter((targetId) => !this.reusedTargetIds.delete(targetId)));
    if (targetChangeType !== 'NO_CHANGE') return;
    for (const target of this.targets.values()) if (target.isCurrent) this.billSnapshot(target);
  }

  /** Compares results, because the emulator resends unchanged documents, which Firestore does not. */
  private billSnapshot(target: ListenTarget): void {
    const { access, versions, billedVersions } = target;
    target.billedVersions = new Map(versions);
    if (!billedVersions) {
      this.ledger.loadingListeners.delete(target);
      this.addCounts('listen', access, { readCount: Math.max(versions.size - 1, 0) });
      return;
    }
    const readCount = uniq([...versions.keys(), ...billedVersions.keys()]).filter(
      (name) => versions.get(name) !== billedVersions.get(name),
    ).length;
    if (readCount === 0) return;
    this.billRequest('update', [access], { readCount });
    if (access.collectionId !== 'accounts') return;
    for (const other of this.targets.values()) this.billRequest('recheck', [other.access], {});
  }

  /** Adds `counts` for each access, and the rules' look-ups once. */
  private billRequest(
    kind: UsageKey['kind'],
    accesses: DocumentAccess[],
    counts: Partial<UsageCounts>,
  ): void {
    for (const access of accesses) this.addCounts(kind, access, { ...counts, requestCount: 1 });
    if (!this.hasRules || !accesses[0]) return;
    const lookupCount = countRuleLookups(kind === 'write' ? 'write' : 'read', accesses);
    this.addCounts(kind, accesses[0], { readCount: lookupCount, lookupCount });
  }

  private addCounts(
    kind: UsageKey['kind'],
    { collectionId, fields }: DocumentAccess,
    counts: Partial<UsageCounts>,
  ): void {
    const { caller } = this;
    this.ledger.addCounts({ caller, collectionId, kind, fields: fields.join(', ') }, counts);
  }
}
