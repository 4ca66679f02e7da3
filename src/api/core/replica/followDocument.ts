import type { ReplicatedDocument } from '../../../services/storage/ReplicaStore';
import type { LiveController } from '../LiveController';
import { isTransientError } from '../toAppError';
import type { Replica } from './Replica';

function isFollowing(replica: Replica<ReplicatedDocument>, documentId: string): boolean {
  return (
    replica.hasSubscriber &&
    (replica.error === null || isTransientError(replica.error)) &&
    replica.store.documents.some(({ id }) => id === documentId)
  );
}

/** Relies on one of `replicas` for as long as it updates the document, then calls `openListener`. */
export function followDocument(
  replicas: Replica<ReplicatedDocument>[],
  documentId: string,
  publishDocument: (isStale: boolean) => void,
  openListener: () => LiveController,
): LiveController {
  const replica = replicas.find((candidate) => isFollowing(candidate, documentId));
  if (replica === undefined) return openListener();

  let listener: LiveController | undefined;
  const stopObserving = replica.observe(() => {
    if (isFollowing(replica, documentId)) {
      publishDocument(!replica.isSynchronized);
      return;
    }
    stopObserving();
    listener = openListener();
    publishDocument(true);
  });
  publishDocument(!replica.isSynchronized);
  return {
    retry: () => listener?.retry(),
    close: () => {
      stopObserving();
      listener?.close();
    },
  };
}
