export * from './collections';
export type { CollectionDefinition } from './defineCollection';
