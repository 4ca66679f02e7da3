export * from './contentSearch';
export * from './createExcerpt';
export * from './createSearchIndex';
export * from './findHighlightRanges';
export * from './messageSearch';
export * from './normalizeSearchText';
export { attributeQuery } from './rankedSearch';
