import {
  collections,
  DomainError,
  getOwnedObjectKey,
  type Appearance,
  type AuditAction,
} from '@clubroom/domain';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableHandler } from '../core/CallableHandler';
import { mergeEdit } from '../core/mergeEdit';
import { recordSettingsChange } from '../core/recordSettingsChange';
import { releaseUploads } from '../media/pendingUploads';
import { readAppearance } from './readBrand';

const AUDIT_ACTIONS: [keyof Appearance, AuditAction][] = [
  ['name', 'organization_renamed'],
  ['logoUrl', 'logo_changed'],
  ['color', 'brand_color_changed'],
  ['welcomeText', 'welcome_changed'],
];

export const saveAppearance: CallableHandler<'saveAppearance'> = (
  context,
  { input: { baseline, ...fields }, caller },
) => {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const stored = await readAppearance(context, transaction);
    const appearance = mergeEdit(fields, stored, baseline);
    const { logoUrl } = appearance;
    if (logoUrl !== stored.logoUrl) {
      // The logo is public, so another member's photo must not become it.
      if (logoUrl !== null && getOwnedObjectKey(logoUrl, 'avatars', caller.id) === null)
        throw new DomainError('invalid_input', `logoUrl must be under avatars/${caller.id}/`);
      if (stored.logoUrl !== null) releaseUploads(firestore, transaction, [stored.logoUrl]);
    }
    transaction.set(firestore.doc(collections.appearance.getDocumentPath()), appearance);
    recordSettingsChange(firestore, transaction, 'appearanceChangedAt');
    for (const [field, action] of AUDIT_ACTIONS) {
      if (appearance[field] === stored[field]) continue;
      const entry = { groupId: null, actorId: caller.id, action, targetId: null };
      writeAuditEntry(context, transaction, entry);
    }
    return appearance;
  });
};
