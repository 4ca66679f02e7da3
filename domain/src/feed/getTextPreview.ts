import { truncateContent } from '../mentions';

const PREVIEW_LENGTH = 280;
const PREVIEW_LINE_COUNT = 6;
/** Only printable ASCII, so that text without spaces, such as Chinese, keeps its preview. */
const CUT_WORD_PATTERN = /\s*[!-~]*…$/;

/** Returns the start of a long `text`, or `text` itself. It never ends in part of a link. */
export function getTextPreview(text: string): string {
  const firstLines = text.split('\n', PREVIEW_LINE_COUNT).join('\n');
  const preview = truncateContent(firstLines, PREVIEW_LENGTH);
  if (preview === text) return text;
  return `${preview === firstLines ? preview.trimEnd() : preview.replace(CUT_WORD_PATTERN, '')} …`;
}
