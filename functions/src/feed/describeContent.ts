import type { Content } from '@clubroom/domain';

/** Returns the text of `content` for a push, or names its attachments if it has none. */
export function describeContent({ text, attachments }: Content): string {
  if (text !== '') return text;
  const kind = attachments[0]?.kind ?? 'file';
  const count = attachments.filter((attachment) => attachment.kind === kind).length;
  return count > 1 ? `Shared ${count} ${kind}s` : `Shared a ${kind}`;
}
