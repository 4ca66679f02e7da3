import { collections, type CollectionDefinition } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { queryCollection } from '../collections/queryByField';
import { listUploadUrls } from '../collections/uploadReferences';
import { addAttachmentRepair } from '../content/repairAttachments';
import { addSharedKindsUpdate } from '../content/sharedKinds';
import { releaseUploads } from '../media/pendingUploads';
import type { MigrationStep } from './runMigration';

const openReportsStep: MigrationStep = {
  description: 'Mark the reports as open',
  createQuery: (firestore) => queryCollection(firestore, collections.reports),
  migrateDocument: (report, batch) => {
    if (report.get('resolvedAt') !== undefined) return false;
    batch.update(report.ref, { resolvedAt: null });
    return true;
  },
};

const eventOwnerStep: MigrationStep = {
  description: 'Assign the events to the organization',
  createQuery: (firestore) => queryCollection(firestore, collections.events),
  migrateDocument: (event, batch) => {
    if (event.get('groupId') !== undefined) return false;
    batch.update(event.ref, { groupId: null, updatedAt: FieldValue.serverTimestamp() });
    return true;
  },
};

/** Precedes every step that moves an event's `updatedAt`. */
const eventRevisionStep: MigrationStep = {
  description: 'Store the calendar version of the events',
  createQuery: (firestore) => queryCollection(firestore, collections.events),
  migrateDocument: (event, batch) => {
    if (event.get('revisedAt') !== undefined || event.get('deletedAt')) return false;
    const revisedAt: unknown = event.get('updatedAt') ?? event.updateTime;
    batch.update(event.ref, { revisedAt }, { lastUpdateTime: event.updateTime });
    return true;
  },
};

/** The next sweep deletes the released photos. */
const orphanedCommentsStep: MigrationStep = {
  description: 'Delete the comments of deleted posts',
  createQuery: (firestore) => queryCollection(firestore, collections.comments),
  migrateDocument: async (comment, batch) => {
    const { firestore } = comment.ref;
    const postPath = collections.posts.getDocumentPath(String(comment.get('postId')));
    if (!(await firestore.doc(postPath).get()).get('deletedAt')) return false;
    releaseUploads(firestore, batch, listUploadUrls(collections.comments, comment));
    batch.delete(comment.ref);
    return true;
  },
};

function createAttachmentRepairStep(collection: CollectionDefinition): MigrationStep {
  return {
    description: `Remove malformed attachments from ${collection.id}`,
    createQuery: (firestore) => queryCollection(firestore, collection),
    migrateDocument: addAttachmentRepair,
  };
}

function createSharedKindsStep(collection: CollectionDefinition): MigrationStep {
  return {
    description: `Index the photos, files and links of ${collection.id}`,
    createQuery: (firestore) => queryCollection(firestore, collection),
    migrateDocument: addSharedKindsUpdate,
  };
}

export const CONTENT_STEPS: readonly MigrationStep[] = [
  openReportsStep,
  eventRevisionStep,
  eventOwnerStep,
  orphanedCommentsStep,
  ...[collections.posts, collections.comments, collections.messages].map(
    createAttachmentRepairStep,
  ),
  ...[collections.messages, collections.posts].map(createSharedKindsStep),
];
