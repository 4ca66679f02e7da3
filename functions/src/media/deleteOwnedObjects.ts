import { getOwnedObjectKey, type ObjectNamespace } from '@clubroom/domain';
import { compact, uniq } from 'es-toolkit';
import type { FunctionsContext } from '../core/FunctionsContext';

/** Deletes those of `urls` that `memberId` owns in `namespace`, and ignores the others. */
export async function deleteOwnedObjects(
  { objectStorage }: Pick<FunctionsContext, 'objectStorage'>,
  namespace: ObjectNamespace,
  memberId: string,
  urls: string[],
): Promise<void> {
  const objectKeys = compact(uniq(urls).map((url) => getOwnedObjectKey(url, namespace, memberId)));
  if (objectKeys.length > 0) await objectStorage.deleteObjects(objectKeys);
}
