import { isEqual, omit, uniqWith } from 'es-toolkit';

interface IndexMode {
  order?: string;
  arrayConfig?: string;
}

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: (IndexMode & { fieldPath: string })[];
}

/** `name` ends with `collectionGroups/<collection group>/indexes/_`. */
export type ReportedIndex = Omit<Index, 'collectionGroup'> & { name: string };

/** The content of firestore.indexes.json. */
export interface IndexConfig {
  indexes: Index[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: (IndexMode & { queryScope: string })[];
  }[];
}

/** Omits the trailing `__name__` field where it has the direction that Firestore gives it. */
function toIndex({ name, queryScope, fields }: ReportedIndex): Index {
  const hasImplicitName = fields.at(-1)?.order === (fields.at(-2)?.order ?? 'ASCENDING');
  return {
    collectionGroup: name.replace(/.*collectionGroups\/|\/indexes\/_$/g, ''),
    queryScope,
    fields: hasImplicitName ? fields.slice(0, -1) : fields,
  };
}

/** Returns the `reportedIndexes` that `config` lacks. One with a single field is a field override. */
export function findMissingIndexes(reportedIndexes: ReportedIndex[], config: IndexConfig): Index[] {
  const singleFieldIndexes = config.fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes }) =>
      indexes.map((index) => ({
        collectionGroup,
        queryScope: index.queryScope,
        fields: [{ fieldPath, ...omit(index, ['queryScope']) }],
      })),
  );
  const declaredIndexes = [...config.indexes, ...singleFieldIndexes];
  return uniqWith(reportedIndexes.map(toIndex), isEqual).filter(
    (index) => !declaredIndexes.some((declaredIndex) => isEqual(declaredIndex, index)),
  );
}
