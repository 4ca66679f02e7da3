export * from './collections';
export * from './dataExport';
export type { CollectionDefinition } from './defineCollection';
