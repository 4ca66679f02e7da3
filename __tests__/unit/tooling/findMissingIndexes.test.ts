import { findMissingIndexes } from '../../../dev/indexes/findMissingIndexes';

const groupId = { fieldPath: 'groupId', order: 'ASCENDING' };
const createdAt = { fieldPath: 'createdAt', order: 'DESCENDING' };
const EMPTY_CONFIG = { indexes: [], fieldOverrides: [] };

const buildReport = (queryScope: string, fields: (typeof groupId)[], nameOrder: string) => ({
  name: 'projects/demo/databases/(default)/collectionGroups/posts/indexes/_',
  queryScope,
  fields: [...fields, { fieldPath: '__name__', order: nameOrder }],
});

test('a composite index is reported once, until it is declared', () => {
  const report = buildReport('COLLECTION', [groupId, createdAt], 'DESCENDING');
  const indexes = findMissingIndexes([report, report], EMPTY_CONFIG);
  expect(indexes).toEqual([
    { collectionGroup: 'posts', queryScope: 'COLLECTION', fields: [groupId, createdAt] },
  ]);
  expect(findMissingIndexes([report], { ...EMPTY_CONFIG, indexes })).toEqual([]);

  const oppositeNameOrder = buildReport('COLLECTION', [groupId, createdAt], 'ASCENDING');
  expect(findMissingIndexes([oppositeNameOrder], { ...EMPTY_CONFIG, indexes })).toHaveLength(1);
});

test('a field override satisfies a single-field collection group query', () => {
  const reports = [buildReport('COLLECTION_GROUP', [groupId], 'ASCENDING')];
  const indexes = [{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }];
  const fieldOverrides = [{ collectionGroup: 'posts', fieldPath: 'groupId', indexes }];
  expect(findMissingIndexes(reports, EMPTY_CONFIG)).toHaveLength(1);
  expect(findMissingIndexes(reports, { indexes: [], fieldOverrides })).toEqual([]);
});
