import {
  appearanceSchema,
  collections,
  createDefaultAppearance,
  toBrand,
  type Appearance,
  type Brand,
} from '@clubroom/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';

type BrandContext = Pick<FunctionsContext, 'firestore' | 'getConfig'>;

export async function readAppearance(
  { firestore, getConfig }: BrandContext,
  transaction?: Transaction,
): Promise<Appearance> {
  const reference = firestore.doc(collections.appearance.getDocumentPath());
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return (
    parseDocument(snapshot, appearanceSchema) ??
    createDefaultAppearance(getConfig().organizationName)
  );
}

export async function readBrand(context: BrandContext): Promise<Brand> {
  return toBrand(await readAppearance(context));
}
