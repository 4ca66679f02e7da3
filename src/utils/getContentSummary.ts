import {
  extractShareTargets,
  truncateContent,
  type Content,
  type NewsFields,
} from '@clubroom/domain';
import { i18n } from '../i18n';

const MAX_SUMMARY_LENGTH = 100;

/** Returns one short line of stored text, with its mention tokens, for a quote or a confirmation. */
export function getContentSummary({
  headline,
  text,
  attachments: [attachment],
  deletedAt,
  isRemovedByAdmin,
}: Content & NewsFields): string {
  if (deletedAt !== null)
    return i18n.t(isRemovedByAdmin ? 'messages.row.removedByAdmin' : 'messages.row.deleted');
  if (headline) return headline;
  if (text === '' && attachment && attachment.kind !== 'file')
    return i18n.t(`media.kinds.${attachment.kind}`);
  return truncateContent(
    (text || (attachment?.fileName ?? '')).replace(/\s+/g, ' '),
    MAX_SUMMARY_LENGTH,
  );
}

/** Omits the links that the message's bubble shows as cards. A link alone becomes its kind. */
export function getMessageSummary(message: Content, linkBaseUrl: string): string {
  const {
    targets: [target],
    remainingText,
  } = extractShareTargets(message.text, linkBaseUrl);
  const summary = getContentSummary({ ...message, text: remainingText });
  return summary === '' && target ? i18n.t(`messages.links.kinds.${target.collection}`) : summary;
}
