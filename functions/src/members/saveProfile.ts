import {
  accountSchema,
  collections,
  DomainError,
  formatMediaUrl,
  getJoinedAt,
  getOwnedObjectKey,
  MAX_PROFILE_SAVES_PER_HOUR,
  memberSchema,
} from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { applyMemberAssignments, planSetupAssignments } from '../assignments/applyAssignments';
import type { CallableInvocation } from '../core/CallableHandler';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { hashToDocumentId } from '../core/hashToDocumentId';
import { mergeEdit } from '../core/mergeEdit';
import { deleteReleasedUploads, releaseUploads } from '../media/pendingUploads';
import { planConfirmationTransfer } from '../notices/noticeConfirmations';
import { parseValueChanges, planValuesWrite } from '../profiles/planValuesWrite';
import { findRosterEntry } from '../roster/rosterQueries';
import { writeMember } from './writeMember';

function assertOwnAvatar(context: FunctionsContext, memberId: string, photoUrl: string): void {
  const objectKey = getOwnedObjectKey(photoUrl, 'avatars', memberId);
  if (
    objectKey === null ||
    photoUrl !== formatMediaUrl(context.objectStorage.urlScheme, objectKey)
  ) {
    throw new DomainError('invalid_profile_photo', `photoUrl must be under avatars/${memberId}/`);
  }
}

/** Creates or updates the caller's profile. The first call activates the account. */
export async function saveProfile(
  context: FunctionsContext,
  {
    input: { hasAcceptedTerms, baseline, valueChanges, contactChanges, ...fields },
    caller: { id, status },
  }: CallableInvocation<'saveProfile'>,
): Promise<void> {
  const { firestore } = context;
  if (fields.photoUrl !== null) assertOwnAvatar(context, id, fields.photoUrl);
  const rateLimitKey = `profileSaves_${hashToDocumentId(id)}`;
  await consumeRateLimit(context, rateLimitKey, MAX_PROFILE_SAVES_PER_HOUR);

  const accountReference = firestore.doc(collections.accounts.getDocumentPath(id));
  const isPhotoReplaced = await firestore.runTransaction(async (transaction) => {
    const [[accountSnapshot, memberSnapshot], rosterEntry] = await Promise.all([
      transaction.getAll(accountReference, firestore.doc(collections.members.getDocumentPath(id))),
      findRosterEntry(firestore, transaction, 'memberId', id),
    ]);
    // Checked again, so that a save cannot undo a concurrent suspension or deletion.
    const account = parseDocument(accountSnapshot, accountSchema);
    if (!account || account.status === 'suspended' || memberSnapshot?.get('status') === 'deleted') {
      throw new DomainError('permission_denied', `account is suspended or deleted: memberId=${id}`);
    }
    const member = parseDocument(memberSnapshot, memberSchema);
    const isUnlisted = member?.isUnlisted ?? false;
    const writeValues = await planValuesWrite(
      firestore,
      transaction,
      { id, isUnlisted },
      (values, definitions) => ({
        ...values,
        ...parseValueChanges(definitions, 'member', valueChanges),
      }),
    );
    const setupWrites =
      account.status === 'onboarding' && rosterEntry
        ? [
            await planSetupAssignments(firestore, transaction, rosterEntry, valueChanges),
            await planConfirmationTransfer(firestore, transaction, rosterEntry.id, id),
          ]
        : [];

    writeValues();
    for (const applyWrite of setupWrites) applyWrite();
    if (Object.keys(contactChanges).length > 0) {
      const contactsReference = firestore.doc(collections.contactDetails.getDocumentPath(id));
      transaction.set(contactsReference, contactChanges, { merge: true });
    }
    if (account.status === 'onboarding') {
      if (!hasAcceptedTerms) throw new DomainError('terms_not_accepted');
      const termsAcceptedAt = FieldValue.serverTimestamp();
      transaction.update(accountReference, { status: 'active', termsAcceptedAt });
    }

    const profile = mergeEdit(fields, member, baseline);
    const memberSince = rosterEntry?.memberSince ?? null;
    const createdAt = member?.createdAt ?? Date.now();
    writeMember(firestore, transaction, {
      ...profile,
      id,
      authId: id,
      badges: member?.badges ?? (account.isOrganizationAdmin ? ['admin'] : []),
      status: 'active',
      isUnlisted,
      joinedAt: getJoinedAt({ ...rosterEntry, memberSince, joinYear: profile.joinYear, createdAt }),
      createdAt,
    });
    if (!member?.photoUrl || member.photoUrl === profile.photoUrl) return false;
    releaseUploads(firestore, transaction, [member.photoUrl]);
    return true;
  });

  if (status === 'onboarding') await applyMemberAssignments(context, id, { isProfileSetup: true });
  if (isPhotoReplaced) await deleteReleasedUploads(context, id);
}
