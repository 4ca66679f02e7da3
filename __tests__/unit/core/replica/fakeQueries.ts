/** The SDK orders an unresolved server timestamp last, and no filter matches it. */
export const PENDING_TIMESTAMP = Infinity;

/** Timestamps are epoch ms. */
export type FakeDocument = { id: string; updatedAt: number } & Record<string, unknown>;

interface Constraint {
  filter?: { field: string; operator: keyof typeof OPERATORS; value: unknown };
  order?: { field: string; sign: number };
  start?: { values: unknown[]; isInclusive: boolean };
  limit?: number;
}

export interface FakeQuery {
  constraints: Constraint[];
}

const OPERATORS = {
  '==': (left, right) => left === right,
  '>=': (left, right) => left !== PENDING_TIMESTAMP && left >= right,
  in: (left, right) => right.includes(left),
};

class Timestamp {
  constructor(
    readonly seconds: number,
    readonly nanoseconds: number,
  ) {}

  valueOf() {
    return this.seconds * 1000 + this.nanoseconds / 1e6;
  }
}

/** The SDK's functions that build a query. */
export const queryBuilders = {
  Timestamp,
  collection: (firestore: unknown, id: string) => ({ firestore, id, constraints: [] }),
  query: (source: FakeQuery, ...constraints: Constraint[]) => ({
    ...source,
    constraints: [...source.constraints, ...constraints],
  }),
  queryEqual: (left: FakeQuery, right: FakeQuery) =>
    JSON.stringify(left.constraints) === JSON.stringify(right.constraints),
  where: (field, operator, value) => ({ filter: { field, operator, value: value.valueOf() } }),
  orderBy: (field, direction) => ({ order: { field, sign: direction === 'desc' ? -1 : 1 } }),
  documentId: () => 'id',
  startAt: (...values: unknown[]) => ({ start: { values, isInclusive: true } }),
  startAfter: (...values: unknown[]) => ({ start: { values, isInclusive: false } }),
  limit: (limit: number) => ({ limit }),
};

export function runQuery({ constraints }: FakeQuery, documents: FakeDocument[]) {
  const filters = constraints.flatMap(({ filter }) => filter ?? []);
  const orders = [...constraints.flatMap(({ order }) => order ?? []), { field: 'id', sign: 1 }];
  const { start, limit }: Constraint = Object.assign({}, ...constraints);
  const compareDocuments = (left, right) => {
    for (const { field, sign } of orders)
      if (field in right && left[field] !== right[field])
        return left[field] < right[field] ? -sign : sign;
    return 0;
  };
  const startFields =
    start &&
    (start.values[0].data?.() ??
      Object.fromEntries(
        start.values.map((value, index) => [orders[index].field, value.valueOf()]),
      ));
  return documents
    .filter(
      (document) =>
        (!start || compareDocuments(document, startFields) >= (start.isInclusive ? 0 : 1)) &&
        filters.every(({ field, operator, value }) => OPERATORS[operator](document[field], value)),
    )
    .sort(compareDocuments)
    .slice(0, limit);
}
