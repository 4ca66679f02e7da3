import { sortBy } from 'es-toolkit/array/sortBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { z } from 'zod';

export interface CachedDocument {
  id: string;
}

/** A document is validated when a query first reads it, so a large table does not delay a launch. */
export const storedTableSchema = z.object({
  results: z.array(z.tuple([z.string(), z.array(z.string()), z.looseObject({}).optional()])),
  documents: z.array(z.custom<CachedDocument>(isPlainObject)),
});

/** One open query's access to a table. The documents that it holds stay in memory. */
export interface TableView<TDocument> {
  /** Returns undefined if the query has no stored result. */
  readResult: () => TDocument[] | undefined;
  readMetadata: () => object | undefined;
  readDocument: (id: string) => TDocument | undefined;
  /** Returns the documents of every result of the table. */
  readAllDocuments: () => TDocument[];
  /** Makes `documents`, which the server has confirmed, the current versions for every view. */
  storeDocuments: (documents: TDocument[]) => void;
  /** `metadata` defaults to the stored one. A result that has any is dropped once a document is. */
  storeResult: (documents: TDocument[], metadata?: object) => void;
  deleteDocument: (id: string) => void;
  deleteResult: () => void;
  /** Holds `documents` and returns their current versions, as the same array if none changed. */
  holdDocuments: (documents: TDocument[]) => TDocument[];
  close: () => void;
}

interface QueryResult {
  ids: string[];
  metadata?: object;
}

interface ViewState<TDocument> {
  resultKey: string | null;
  documents: TDocument[];
  onChange: () => void;
}

interface TableOptions {
  schema: z.ZodType<object>;
  storedTable: Promise<z.infer<typeof storedTableSchema> | undefined>;
  /** Called when the result of `serialize` changes. */
  onDirty: () => void;
  onUnused: () => void;
}

export function areItemsIdentical<T>(left: T[], right: T[] | undefined): boolean {
  return left.length === right?.length && left.every((item, index) => item === right[index]);
}

/** The cached documents of one collection, each once, and its query results as lists of ids. */
export class DocumentTable<TDocument extends CachedDocument = CachedDocument> {
  /** Views read and store only after this has resolved. */
  readonly loaded: Promise<void>;
  private readonly documents = new Map<string, CachedDocument>();
  /** Every validated object that is or was current, so that a superseded one cannot return. */
  private readonly knownVersions = new WeakSet<CachedDocument>();
  /** By result key, least recently used first. */
  private readonly results = new Map<string, QueryResult>();
  private readonly views = new Set<ViewState<TDocument>>();
  private isStoredTableRevoked = false;

  constructor(private readonly options: TableOptions) {
    this.loaded = options.storedTable.then((storedTable) => {
      if (storedTable === undefined || this.isStoredTableRevoked) return;
      for (const document of storedTable.documents) this.documents.set(document.id, document);
      for (const [key, ids, metadata] of storedTable.results)
        this.results.set(key, { ids, metadata });
    });
  }

  get isUnused(): boolean {
    return this.views.size === 0;
  }

  /**
   * A view with a null `resultKey` persists no result. `onChange` is called when another view has
   * changed a document.
   */
  openView(resultKey: string | null, onChange: () => void): TableView<TDocument> {
    const view: ViewState<TDocument> = { resultKey, documents: [], onChange };
    this.views.add(view);
    return {
      readResult: () => this.readResult(view),
      readMetadata: () => this.getResult(resultKey)?.metadata,
      readDocument: (id) => this.readDocument(id),
      readAllDocuments: () =>
        [...this.documents.keys()].flatMap((id) => this.readDocument(id) ?? []),
      storeDocuments: (documents) => this.storeDocuments(view, documents),
      storeResult: (documents, metadata = this.getResult(resultKey)?.metadata) =>
        this.storeResult(view, documents, metadata),
      deleteDocument: (id) => {
        if (this.documents.delete(id)) this.publishChanges(view, new Set([id]));
      },
      deleteResult: () => {
        if (resultKey !== null && this.results.delete(resultKey)) this.options.onDirty();
      },
      holdDocuments: (documents) => this.holdDocuments(view, documents),
      close: () => {
        this.views.delete(view);
        if (this.isUnused) this.options.onUnused();
        this.deleteUnreferencedDocuments();
      },
    };
  }

  clear(): void {
    this.isStoredTableRevoked = true;
    this.results.clear();
    this.deleteUnreferencedDocuments();
  }

  /**
   * Deletes the results whose key or metadata contains one of `ids`, and the documents that have one as a field.
   * What an open view holds stays, because its query does not depend on `ids`.
   */
  removeReferences(ids: string[]): void {
    this.isStoredTableRevoked = true;
    const heldIds = new Set(this.listHeldIds());
    for (const [documentId, document] of this.documents) {
      const fieldValues = Object.values(document);
      if (!heldIds.has(documentId) && ids.some((id) => fieldValues.includes(id)))
        this.documents.delete(documentId);
    }
    for (const [key, { ids: documentIds, metadata }] of this.results) {
      const description = JSON.stringify([key, metadata]);
      const isEmptied = documentIds.length > 0 && !documentIds.some((id) => this.documents.has(id));
      if (isEmptied || ids.some((id) => description.includes(id))) this.results.delete(key);
    }
    this.deleteUnreferencedDocuments();
  }

  /**
   * Returns the JSON of the results that fit into about `maxLength` with their documents, or null for
   * none. Those of open views have priority, smallest first, and then the recently used ones.
   */
  serialize(maxLength: number): string | null {
    this.deleteUnreferencedDocuments();
    const openViews = sortBy([...this.views], [({ documents }) => documents.length]);
    const openKeys = openViews.flatMap(({ resultKey }) => resultKey ?? []);
    const documentJsonById = new Map<string, string>();
    const resultJsons: string[] = [];
    let totalLength = 0;
    for (const key of new Set([...openKeys, ...[...this.results.keys()].reverse()])) {
      const { ids, metadata } = this.getResult(key) ?? {};
      if (ids === undefined) continue;
      const resultJson = JSON.stringify(metadata ? [key, ids, metadata] : [key, ids]);
      const newEntries = ids
        .filter((id) => !documentJsonById.has(id))
        .map((id) => [id, JSON.stringify(this.documents.get(id))] as const);
      const length = resultJson.length + sumBy(newEntries, ([, json]) => json.length);
      if (totalLength + length > maxLength) continue;
      totalLength += length;
      resultJsons.unshift(resultJson);
      for (const [id, json] of newEntries) documentJsonById.set(id, json);
    }
    if (resultJsons.length === 0) return null;
    return `{"results":[${resultJsons.join()}],"documents":[${[...documentJsonById.values()].join()}]}`;
  }

  private readDocument(id: string): TDocument | undefined {
    const storedDocument = this.documents.get(id);
    if (!storedDocument || this.knownVersions.has(storedDocument))
      return storedDocument as TDocument | undefined;
    const { data } = this.options.schema.safeParse(storedDocument);
    if (data === undefined) return undefined;
    const document = Object.assign(data, { id }) as TDocument;
    this.knownVersions.add(document);
    this.documents.set(id, document);
    return document;
  }

  /** Returns the result `resultKey` without its deleted documents. */
  private getResult(resultKey: string | null): QueryResult | undefined {
    const result = resultKey === null ? undefined : this.results.get(resultKey);
    if (result === undefined) return undefined;
    const ids = result.ids.filter((id) => this.documents.has(id));
    return result.metadata && ids.length < result.ids.length ? undefined : { ...result, ids };
  }

  private readResult({ resultKey }: ViewState<TDocument>): TDocument[] | undefined {
    const documents = this.getResult(resultKey)?.ids.map((id) => this.readDocument(id));
    return documents?.every((document) => document !== undefined) ? documents : undefined;
  }

  private storeDocuments(view: ViewState<TDocument>, documents: TDocument[]): void {
    const changedIds = new Set<string>();
    for (const document of documents) {
      if (this.knownVersions.has(document)) continue;
      this.knownVersions.add(document);
      if (isEqual(document, this.readDocument(document.id))) continue;
      this.documents.set(document.id, document);
      changedIds.add(document.id);
    }
    if (changedIds.size > 0) this.publishChanges(view, changedIds);
  }

  private storeResult(view: ViewState<TDocument>, documents: TDocument[], metadata?: object): void {
    const { resultKey } = view;
    if (resultKey === null || !this.views.has(view)) return;
    const result = { ids: documents.map(({ id }) => id), metadata };
    if (!isEqual(result, this.results.get(resultKey))) this.options.onDirty();
    this.results.delete(resultKey);
    this.results.set(resultKey, result);
  }

  private holdDocuments(view: ViewState<TDocument>, documents: TDocument[]): TDocument[] {
    const currentDocuments = documents
      // An unknown version has this device's unconfirmed write, which only its own view shows.
      .map((document) =>
        this.knownVersions.has(document) ? this.readDocument(document.id) : document,
      )
      .filter((document) => document !== undefined);
    if (!areItemsIdentical(currentDocuments, view.documents)) view.documents = currentDocuments;
    return view.documents;
  }

  private publishChanges(sourceView: ViewState<TDocument>, changedIds: Set<string>): void {
    if ([...this.results.values()].some(({ ids }) => ids.some((id) => changedIds.has(id))))
      this.options.onDirty();
    for (const view of this.views) if (view !== sourceView) view.onChange();
  }

  private listHeldIds(): string[] {
    return [...this.views].flatMap(({ documents }) => documents.map(({ id }) => id));
  }

  private deleteUnreferencedDocuments(): void {
    const referencedIds = new Set([
      ...[...this.results.values()].flatMap(({ ids }) => ids),
      ...this.listHeldIds(),
    ]);
    for (const id of this.documents.keys()) if (!referencedIds.has(id)) this.documents.delete(id);
  }
}
