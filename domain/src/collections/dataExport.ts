import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { collections, type CollectionName } from './collections';

/** The sections of "Download my data". */
export const EXPORTED_COLLECTION_NAMES = (Object.keys(collections) as CollectionName[]).filter(
  (name) => 'dataExport' in collections[name],
);

export const dataExportCallables = {
  /** Returns one page, so that no response exceeds the size limit of a callable. */
  exportOwnData: {
    access: 'active',
    input: z.object({
      collectionName: z.enum(EXPORTED_COLLECTION_NAMES),
      cursor: z
        .string()
        .regex(/^[\w-]{1,200}(\/[\w-]{1,200}){1,3}$/)
        .nullable(),
    }),
    output: z.object({
      records: z.array(z.record(z.string(), z.unknown())),
      nextCursor: z.string().nullable(),
    }),
  },
} satisfies CallableContracts;
