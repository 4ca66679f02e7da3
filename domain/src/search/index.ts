export * from './createSearchIndex';
export * from './findHighlightRanges';
export * from './normalizeSearchText';
