import { i18n } from '../../i18n';
import type { MemberSummary } from '../../types/MemberSummary';
import { getShortName } from '../members/getShortName';

/** Without a `name`, a chat is titled by `otherMembers`, as in "Ada, Daniel". */
export function formatMultiChatTitle(
  name: string | null | undefined,
  otherMembers: readonly MemberSummary[],
): string {
  const shortNames = otherMembers.filter(({ status }) => status !== 'loading').map(getShortName);
  return name ?? (shortNames.join(', ') || i18n.t('multiChats.untitled'));
}
