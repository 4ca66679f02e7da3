import {
  collections,
  getObjectKeyPrefix,
  getReportedContentType,
  reportSchema,
  type CollectionDefinition,
  type CollectionName,
  type DeletionRequest,
  type ObjectNamespace,
} from '@clubroom/domain';
import { compact, difference } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { deleteEmailCodes } from '../auth/emailCodes/storedCodes';
import { ignoreMissingUser } from '../auth/sessions';
import { leaveAllChats } from '../chats/multiChatCallables';
import { createNameRemovalFields } from '../chats/writeChatChanges';
import { deleteDocumentsByField } from '../collections/deleteDocuments';
import { queryByField } from '../collections/queryByField';
import { readReferencedObjectKeys } from '../collections/uploadReferences';
import { createRemovalFields } from '../content/removeContent';
import { parseDocuments } from '../core/documents';
import { drainQuery } from '../core/drainQuery';
import type { FunctionsContext } from '../core/FunctionsContext';
import { removeMemberFromCaches } from '../core/queryCaches';
import { leaveAllGroups } from '../groups/adminSuccession';
import { sweepMemberUploads } from '../media/sweepUploads';
import { writeMember } from '../members/writeMember';
import { removeInboxActor } from '../notifications/inboxDeletions';
import { removeMemberFromQueue } from '../notifications/notificationQueue';
import { planValuesWrite } from '../profiles/planValuesWrite';
import { deleteRosterIdentity } from '../roster/rosterIdentities';

export interface DeletionSubject extends DeletionRequest {
  email: string;
  isDeceased: boolean;
}

type DeletionStep = (context: FunctionsContext, subject: DeletionSubject) => Promise<void>;

type CustomCollectionName = {
  [TName in CollectionName]: (typeof collections)[TName] extends {
    memberFields: Record<string, infer TPolicy>;
  }
    ? 'custom' extends TPolicy
      ? TName
      : never
    : never;
}[CollectionName];

/** Keeps what a remaining document refers to, such as a picture that belongs to a group. */
async function deleteStoredObjects(
  { firestore, objectStorage }: FunctionsContext,
  namespace: ObjectNamespace,
  memberId: string,
): Promise<void> {
  const referencedKeys = await readReferencedObjectKeys(firestore, namespace, memberId, 0);
  const objectKeys = difference(
    await objectStorage.listObjectKeys(getObjectKeyPrefix(namespace, memberId)),
    [...referencedKeys],
  );
  if (objectKeys.length > 0) await objectStorage.deleteObjects(objectKeys);
}

const deleteProfile: DeletionStep = async (context, { id }) => {
  const batch = context.firestore.batch();
  writeMember(context.firestore, batch, { id, status: 'deleted' });
  await batch.commit();
};

const deleteProfileValues: DeletionStep = ({ firestore }, { id }) =>
  firestore.runTransaction(async (transaction) => {
    const member = { id, isUnlisted: true };
    const clearValues = await planValuesWrite(firestore, transaction, member, () => ({}));
    clearValues();
    transaction.delete(firestore.doc(collections.profileValues.getDocumentPath(id)));
  });

/** Reports hold copies. An open one about content that remains is still the admins' to resolve. */
const deleteReportCopies: DeletionStep = async (context, { id, shouldDeleteContent }) => {
  const { docs } = await context.firestore
    .collection(collections.reports.getPath())
    .where('authorId', '==', id)
    .get();
  const reports = parseDocuments(docs, reportSchema).filter(
    ({ documentPath, resolvedAt }) =>
      shouldDeleteContent ||
      resolvedAt !== null ||
      getReportedContentType(documentPath) === 'profile',
  );
  for (const report of reports)
    await deleteDocumentsByField(context, collections.reports, 'id', report.id);
};

/** Only an author can turn a preview off. News belongs to the organization and keeps its own. */
const disablePublicPreviews: DeletionStep = ({ firestore }, { id }) =>
  drainQuery(
    firestore
      .collection(collections.posts.getPath())
      .where('authorId', '==', id)
      .where('isNews', '==', false)
      .where('isPublicPreviewEnabled', '==', true),
    (batch, { ref }) =>
      batch.update(ref, { isPublicPreviewEnabled: false, updatedAt: FieldValue.serverTimestamp() }),
  );

/** A direct chat keeps its two ids. The name of a chat is its author's content. */
const removeFromChats: DeletionStep = async (context, { id, shouldDeleteContent }) => {
  await leaveAllChats(context, id);
  if (!shouldDeleteContent) return;
  await drainQuery(
    context.firestore.collection(collections.channels.getPath()).where('namedBy', '==', id),
    (batch, { ref }) => batch.update(ref, createNameRemovalFields()),
  );
};

const deleteMemberUploads: DeletionStep = async (context, { id, shouldDeleteContent }) => {
  await deleteStoredObjects(context, 'avatars', id);
  if (shouldDeleteContent) await deleteStoredObjects(context, 'uploads', id);
  await sweepMemberUploads(context, id, Infinity);
};

const deleteCredentials: DeletionStep = async (context, { id, email }) => {
  await deleteEmailCodes(context.firestore, email);
  // `deleteUsers` is idempotent, but limited to one call a second.
  await context.auth.deleteUser(id).catch(ignoreMissingUser);
};

/** Required for a collection with a `custom` member field, and optional for the others. */
const CUSTOM_STEPS: Partial<Record<string, DeletionStep>> = {
  accounts: deleteCredentials,
  channels: removeFromChats,
  groupMemberships: (context, { id }) => leaveAllGroups(context, id),
  inboxEntries: ({ firestore }, { id }) => removeInboxActor(firestore, id),
  members: deleteProfile,
  pendingUploads: deleteMemberUploads,
  posts: disablePublicPreviews,
  profileValues: deleteProfileValues,
  queuedNotifications: (context, { id }) => removeMemberFromQueue(context, id),
  queryCaches: ({ firestore }, { id }) => removeMemberFromCaches(firestore, id),
  reports: deleteReportCopies,
  rosterEntries: deleteRosterIdentity,
} satisfies Record<CustomCollectionName, DeletionStep> &
  Partial<Record<CollectionName, DeletionStep>>;

function createRemovalStep(collection: CollectionDefinition, field: string): DeletionStep {
  return async ({ firestore }, { id, shouldDeleteContent }) => {
    if (!shouldDeleteContent) return;
    for (const query of await queryByField(firestore, collection, field, id)) {
      await drainQuery(query.where('deletedAt', '==', null), (batch, { ref }) =>
        batch.update(ref, createRemovalFields()),
      );
    }
  };
}

function createPolicySteps(collection: CollectionDefinition): DeletionStep[] {
  return Object.entries(collection.memberFields ?? {}).flatMap(
    ([field, policy]): DeletionStep[] => {
      if (policy === 'delete') {
        return [(context, { id }) => deleteDocumentsByField(context, collection, field, id)];
      }
      return policy === 'removeOnRequest' ? [createRemovalStep(collection, field)] : [];
    },
  );
}

/** Each step is idempotent, so a deletion resumes by running all of them again. */
export const DELETION_STEPS: DeletionStep[] = Object.entries(collections).flatMap(
  ([name, collection]) => compact([...createPolicySteps(collection), CUSTOM_STEPS[name]]),
);
