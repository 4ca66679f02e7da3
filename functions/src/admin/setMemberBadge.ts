import {
  badgeSchema,
  collections,
  DomainError,
  type AuditAction,
  type Badge,
} from '@clubroom/domain';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableInvocation } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { writeMember } from '../members/writeMember';
import { assertOrganizationAdminRemains } from './organizationAdmins';
import { readAccountAndMember } from './readAccountAndMember';

const AUDIT_ACTIONS: Record<Badge, { assigned: AuditAction; removed: AuditAction }> = {
  admin: { assigned: 'organization_admin_assigned', removed: 'organization_admin_removed' },
  company: { assigned: 'company_badge_assigned', removed: 'company_badge_removed' },
};

/** Assigns or removes a badge. The `admin` badge and the organization admin role change together. */
export async function setMemberBadge(
  context: FunctionsContext,
  { input: { memberId, badge, isAssigned }, caller }: CallableInvocation<'setMemberBadge'>,
): Promise<void> {
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    const { account, member } = await readAccountAndMember(firestore, transaction, memberId);
    if (!member || (isAssigned && account.status !== 'active')) {
      throw new DomainError('account_not_active', `memberId=${memberId}, status=${account.status}`);
    }
    if (badge === 'admin') {
      if (!isAssigned) await assertOrganizationAdminRemains(firestore, transaction, [account]);
      const accountReference = firestore.doc(collections.accounts.getDocumentPath(memberId));
      transaction.update(accountReference, { isOrganizationAdmin: isAssigned });
    }
    if (member.badges.includes(badge) === isAssigned) return;

    const badges = badgeSchema.options.filter((candidate) =>
      candidate === badge ? isAssigned : member.badges.includes(candidate),
    );
    writeMember(firestore, transaction, { ...member, badges });
    writeAuditEntry(context, transaction, {
      groupId: null,
      actorId: caller.id,
      action: AUDIT_ACTIONS[badge][isAssigned ? 'assigned' : 'removed'],
      targetId: memberId,
    });
  });
}
