import {
  canModerateContent,
  canModerateGroup,
  collections,
  type Comment,
  type Post,
} from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../context/DialogContext';
import { isPublished, type LocalContent } from '../../store/outbox/contentOverlay';
import { createCopyAction, useContentActions } from '../content/useContentActions';
import { useDisplayText } from '../content/useMentions';
import { useMemberSummary } from '../members/useMemberSummary';
import { useSanctionActions } from '../moderation/useSanctionActions';
import { useAccount } from '../useAccount';
import { useDialogs } from '../useDialogs';

/**
 * Returns the function that opens the menu of a post or comment, or undefined if it has no action.
 * After `leadingActions`, the author gets Delete, others Report, and moderators also Remove
 * and the sanctions.
 */
export function useContentMenu(
  kind: 'post' | 'comment',
  content: LocalContent<Post | Comment>,
  groupId: string | null,
  leadingActions: SheetAction[],
): (() => void) | undefined {
  const { t } = useTranslation();
  const account = useAccount();
  const { showActionSheet } = useDialogs();
  const createActions = useContentActions();
  const { createSanctionAction } = useSanctionActions();
  const { id, authorId, outboxEntry } = content;
  const text = useDisplayText(content.text);
  const { displayName: name } = useMemberSummary(authorId);
  const isDeleted = content.deletedAt !== null;
  const menuControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => menuControllerRef.current?.abort(), [isDeleted]);

  function listRemovalActions(signal: AbortSignal): SheetAction[] {
    const actions = createActions({
      documentPath: collections[`${kind}s`].getDocumentPath(id),
      authorId,
      groupId,
      getConfirmation: (actionName) => ({
        title: t(`feed.${kind}.${actionName}Title`, { name }),
        message: t(`feed.${kind}.deleteMessage`),
        signal,
      }),
    });
    if (authorId === account.id) return [actions.delete];
    return compact<SheetAction | false>([
      actions.report,
      canModerateContent(account, groupId) && actions.remove,
      groupId !== null &&
        canModerateGroup(account, groupId) &&
        createSanctionAction({ groupId, memberId: authorId }),
    ]);
  }

  const isUnsent = !isPublished(content) || outboxEntry?.status === 'failed';
  if (isUnsent && text === '') return undefined;
  return () => {
    menuControllerRef.current = new AbortController();
    const { signal } = menuControllerRef.current;
    const actions = isUnsent
      ? [createCopyAction(text)]
      : [...leadingActions, ...listRemovalActions(signal)];
    showActionSheet({ actions, signal });
  };
}
