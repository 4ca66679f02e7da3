import {
  collections,
  getAdmissionSettings,
  groupWelcomeSchema,
  type AdmissionSettings,
  type AuditAction,
} from '@clubroom/domain';
import { compact, isEqual } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableHandler } from '../core/CallableHandler';
import { parseDocument } from '../core/documents';
import { mergeEdit } from '../core/mergeEdit';
import { runGroupTransaction } from './groupTransaction';

function listSettingChanges(before: AdmissionSettings, after: AdmissionSettings): AuditAction[] {
  return compact<AuditAction | false>([
    !isEqual(after.rules, before.rules) && 'group_rules_changed',
    !isEqual(after.joinQuestions, before.joinQuestions) && 'group_questions_changed',
    after.welcomeText !== before.welcomeText && 'group_welcome_changed',
    after.isEarlierChatHidden !== before.isEarlierChatHidden &&
      (after.isEarlierChatHidden ? 'earlier_chat_hidden' : 'earlier_chat_shown'),
  ]);
}

export const saveAdmissionSettings: CallableHandler<'saveAdmissionSettings'> = (
  context,
  { input: { groupId, baseline, ...edited }, caller: { id: actorId } },
) =>
  runGroupTransaction(
    context,
    { groupId, actorId, requiredRole: 'admin' },
    async ({ transaction, group }) => {
      const { firestore } = context;
      const welcomeReference = firestore.doc(collections.groupWelcomes.getDocumentPath(groupId));
      const welcome = parseDocument(await transaction.get(welcomeReference), groupWelcomeSchema);
      const stored = getAdmissionSettings(group, welcome);
      const merged = mergeEdit(edited, stored, baseline);
      const actions = listSettingChanges(stored, merged);
      if (actions.length === 0) return;
      const { welcomeText, ...groupFields } = merged;
      transaction.update(firestore.doc(collections.groups.getDocumentPath(groupId)), {
        ...groupFields,
        updatedAt: FieldValue.serverTimestamp(),
      });
      transaction.set(welcomeReference, { text: welcomeText });
      for (const action of actions) {
        writeAuditEntry(context, transaction, { groupId, actorId, action, targetId: null });
      }
    },
  );
