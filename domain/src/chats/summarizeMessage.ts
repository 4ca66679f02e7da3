import type { Attachment } from '../media/attachment';
import { sanitizeFileName } from '../media/fileName';
import { truncateContent } from '../mentions';
import type { LastMessage } from './channel';

const MAX_PREVIEW_LENGTH = 160;

export type MessageSummary = Pick<LastMessage, 'text' | 'attachment'>;

/** Reduces a message or draft to one line of text and its first attachment. */
export function summarizeMessage(content: {
  text: string;
  attachments: readonly Pick<Attachment, 'kind' | 'fileName'>[];
}): MessageSummary {
  const [attachment] = content.attachments;
  return {
    text: truncateContent(content.text.replace(/\s+/g, ' ').trim(), MAX_PREVIEW_LENGTH),
    // The rules do not check file names, and every participant's chat list loads this one.
    attachment: attachment
      ? { kind: attachment.kind, fileName: sanitizeFileName(attachment.fileName) }
      : null,
  };
}
