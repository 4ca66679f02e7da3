import {
  accountSchema,
  collections,
  DomainError,
  groupSchema,
  MAX_PROFILE_SAVES_PER_HOUR,
  type Account,
  type Member,
} from '@clubroom/domain';
import { intersection, partition } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import { readAccounts } from '../auth/findAccounts';
import type { CallableHandler } from '../core/CallableHandler';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { parseDocument, readDocuments } from '../core/documents';
import { hashToDocumentId } from '../core/hashToDocumentId';
import { readMembers } from '../members/readMembers';
import { writeMember } from '../members/writeMember';
import { parseValueChanges, planValuesWrite } from './planValuesWrite';
import { readVisibleValues } from './profileQueries';

async function readMember(
  firestore: Firestore,
  transaction: Transaction,
  memberId: string,
): Promise<Member> {
  const [member] = await readMembers(firestore, transaction, [memberId]);
  if (!member) throw new DomainError('not_found', `member not found: memberId=${memberId}`);
  return member;
}

export const saveMemberValues: CallableHandler<'saveMemberValues'> = (
  context,
  { input: { memberId, valueChanges }, caller },
) =>
  context.firestore.runTransaction(async (transaction) => {
    const { firestore } = context;
    const member = await readMember(firestore, transaction, memberId);
    const writeValues = await planValuesWrite(firestore, transaction, member, (values, fields) => ({
      ...values,
      ...parseValueChanges(fields, 'admins', valueChanges),
    }));
    writeValues();
    writeAuditEntry(context, transaction, {
      groupId: null,
      actorId: caller.id,
      action: 'profile_values_changed',
      targetId: memberId,
    });
  });

export const setUnlisted: CallableHandler<'setUnlisted'> = async (
  context,
  { input: { isUnlisted }, caller },
) => {
  const { firestore } = context;
  const rateLimitKey = `listingChanges_${hashToDocumentId(caller.id)}`;
  // Leaving is never refused. Limiting the returns also limits the writes that every device reads.
  if (!isUnlisted) await consumeRateLimit(context, rateLimitKey, MAX_PROFILE_SAVES_PER_HOUR);
  await firestore.runTransaction(async (transaction) => {
    const storedMember = await readMember(firestore, transaction, caller.id);
    if (storedMember.isUnlisted === isUnlisted) return;
    const member = { ...storedMember, isUnlisted };
    const writeValues = await planValuesWrite(firestore, transaction, member, (values) => values);
    writeValues();
    writeMember(firestore, transaction, member);
  });
};

/** Mirrors the rule for `groupMemberships`: a public group's members, or one of the viewer's own. */
async function readVisibleGroupIds(
  firestore: Firestore,
  viewer: Account,
  memberId: string,
): Promise<string[]> {
  const snapshot = await firestore.doc(collections.accounts.getDocumentPath(memberId)).get();
  const [sharedIds, otherIds] = partition(
    parseDocument(snapshot, accountSchema)?.groupIds ?? [],
    (groupId) => viewer.groupIds.includes(groupId),
  );
  const paths = otherIds.map((id) => collections.groups.getDocumentPath(id));
  const publicIds = (await readDocuments(firestore, paths, groupSchema))
    .filter(({ visibility }) => visibility === 'public')
    .map(({ id }) => id);
  return [...sharedIds, ...publicIds];
}

export const getMemberDetails: CallableHandler<'getMemberDetails'> = async (
  { firestore },
  { input: { memberId }, caller },
) => {
  const [{ values }, groupIds] = await Promise.all([
    readVisibleValues(firestore, caller, memberId),
    readVisibleGroupIds(firestore, caller, memberId),
  ]);
  return { values, groupIds };
};

export const countSharedGroups: CallableHandler<'countSharedGroups'> = async (
  { firestore },
  { input: { memberIds }, caller },
) => {
  const accounts = await readAccounts(firestore, firestore, memberIds);
  return Object.fromEntries(
    accounts.map(({ id, groupIds }) => [id, intersection(groupIds, caller.groupIds).length]),
  );
};
