import { truncateText } from '@clubroom/domain';
import { i18n } from '../../../i18n';
import type { DisplayMessage } from './rows/ConversationRow';

const MAX_SUMMARY_LENGTH = 100;

/** Returns one short line that stands for `message` in a quote or a confirmation. */
export function getMessageSummary({
  text,
  attachments: [attachment],
  deletedAt,
  isRemovedByAdmin,
}: DisplayMessage): string {
  if (deletedAt !== null)
    return i18n.t(isRemovedByAdmin ? 'messages.row.removedByAdmin' : 'messages.row.deleted');
  if (text === '' && attachment && attachment.kind !== 'file')
    return i18n.t(`messages.quote.${attachment.kind}`);
  return truncateText(
    (text || (attachment?.fileName ?? '')).replace(/\s+/g, ' '),
    MAX_SUMMARY_LENGTH,
  );
}
