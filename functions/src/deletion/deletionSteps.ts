import {
  getObjectKeyPrefix,
  getReportedContentType,
  reportSchema,
  type DeletionRequest,
  type ObjectNamespace,
} from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { deleteEmailCodes } from '../auth/emailCodes';
import { createRemovalFields } from '../content/createRemovalFields';
import { queryAuthoredContent } from '../content/queryAuthoredContent';
import { deleteMatches } from '../core/deleteMatches';
import { parseDocuments } from '../core/documents';
import { drainQuery } from '../core/drainQuery';
import type { FunctionsContext } from '../core/FunctionsContext';
import { leaveAllGroups } from '../groups/leaveAllGroups';
import { sweepMemberUploads } from '../media/sweepUploads';
import { writeMember } from '../members/writeMember';
import { deleteReports } from '../reports/deleteReports';

export interface DeletionSubject extends DeletionRequest {
  email: string;
}

type DeletionStep = (context: FunctionsContext, subject: DeletionSubject) => Promise<void>;

/** Collections whose documents name their owner in `memberId`. */
const OWNED_COLLECTION_IDS = [
  'deviceTokens',
  'passkeys',
  'passkeyChallenges',
  'rsvps',
  'blocks',
  'chatPrefs',
];

async function deleteStoredObjects(
  { objectStorage }: FunctionsContext,
  namespace: ObjectNamespace,
  memberId: string,
): Promise<void> {
  const objectKeys = await objectStorage.listObjectKeys(getObjectKeyPrefix(namespace, memberId));
  if (objectKeys.length > 0) await objectStorage.deleteObjects(objectKeys);
}

const deleteProfile: DeletionStep = async ({ firestore }, { id }) => {
  const batch = firestore.batch();
  writeMember(firestore, batch, { id, status: 'deleted' });
  batch.delete(firestore.doc(`memberSettings/${id}`));
  await batch.commit();
};

const deleteOwnedDocuments: DeletionStep = async ({ firestore }, { id, email }) => {
  const queries = [
    ...OWNED_COLLECTION_IDS.map((name) => firestore.collection(name).where('memberId', '==', id)),
    firestore.collectionGroup('reactions').where('memberId', '==', id),
    firestore.collection('blocks').where('blockedMemberId', '==', id),
    firestore.collection('rosterEntries').where('email', '==', email),
  ];
  for (const query of queries) await deleteMatches(query);
};

const deleteParticipantStates: DeletionStep = async ({ firestore }, { id }) => {
  const { docs } = await firestore
    .collection('channels')
    .where('memberIds', 'array-contains', id)
    .select()
    .get();
  const batch = firestore.batch();
  for (const { ref } of docs) batch.delete(ref.collection('participantStates').doc(id));
  await batch.commit();
};

/** Reports hold copies. One about content that remains is still the admins' to resolve. */
const deleteReportCopies: DeletionStep = async (context, { id, shouldDeleteContent }) => {
  const { docs } = await context.firestore.collection('reports').where('authorId', '==', id).get();
  const reports = parseDocuments(docs, reportSchema).filter(
    ({ documentPath }) => shouldDeleteContent || getReportedContentType(documentPath) === 'profile',
  );
  await deleteReports(context, context.firestore.batch(), reports);
};

const deleteContent: DeletionStep = async (context, { id, shouldDeleteContent }) => {
  if (!shouldDeleteContent) return;
  for (const query of queryAuthoredContent(context.firestore, id)) {
    await drainQuery(query.where('deletedAt', '==', null), (batch, { ref }) =>
      batch.update(ref, createRemovalFields()),
    );
  }
  await deleteStoredObjects(context, 'uploads', id);
};

/** Only an author can turn a preview off. News belongs to the organization and keeps its own. */
const disablePublicPreviews: DeletionStep = ({ firestore }, { id }) =>
  drainQuery(
    firestore
      .collection('posts')
      .where('authorId', '==', id)
      .where('isNews', '==', false)
      .where('isPublicPreviewEnabled', '==', true),
    (batch, { ref }) =>
      batch.update(ref, { isPublicPreviewEnabled: false, updatedAt: FieldValue.serverTimestamp() }),
  );

const deleteMemberships: DeletionStep = (context, { id }) => leaveAllGroups(context, id);

const deleteProfilePhotos: DeletionStep = (context, { id }) =>
  deleteStoredObjects(context, 'avatars', id);

const deleteUnsentUploads: DeletionStep = (context, { id }) =>
  sweepMemberUploads(context, id, Infinity);

const deleteCredentials: DeletionStep = async (context, { id, email }) => {
  await deleteEmailCodes(context, email);
  // Unlike `deleteUser`, `deleteUsers` succeeds for a user that an earlier run has deleted.
  const { errors } = await context.auth.deleteUsers([id]);
  if (errors[0]) throw new Error(`Deleting auth user ${id} failed`, { cause: errors[0].error });
};

/** Each step is idempotent, so a deletion resumes by running all of them again. */
export const DELETION_STEPS: DeletionStep[] = [
  deleteProfile,
  deleteOwnedDocuments,
  deleteParticipantStates,
  deleteMemberships,
  deleteReportCopies,
  deleteContent,
  disablePublicPreviews,
  deleteProfilePhotos,
  deleteUnsentUploads,
  deleteCredentials,
];
