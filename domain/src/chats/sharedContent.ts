import { uniq } from 'es-toolkit/array/uniq';
import { splitAddresses } from '../addresses';
import type { Content } from '../content';
import type { Attachment, AttachmentKind } from '../media/attachment';
import { getDisplayKind } from '../media/validateFile';

/** The server stores those that apply in the `sharedKinds` of a message or a group's post. */
export const SHARED_KINDS = ['media', 'file', 'link'] as const;

export type SharedKind = (typeof SHARED_KINDS)[number];

const SHARED_KIND_BY_ATTACHMENT_KIND: Record<AttachmentKind, SharedKind | null> = {
  photo: 'media',
  video: 'media',
  file: 'file',
  voice: null,
};

export function getSharedKind(attachment: Attachment): SharedKind | null {
  return SHARED_KIND_BY_ATTACHMENT_KIND[getDisplayKind(attachment)];
}

/** Lists the distinct http(s) URLs in `text`. One without a scheme gets `https`. */
export function listWebUrls(text: string): string[] {
  return uniq(
    splitAddresses(text).flatMap((segment) => (segment.kind === 'web' ? segment.href : [])),
  );
}

type SharedContent = Pick<Content, 'text' | 'attachments'>;

export function hasSharedKind({ text, attachments }: SharedContent, kind: SharedKind): boolean {
  return kind === 'link'
    ? listWebUrls(text).length > 0
    : attachments.some((attachment) => getSharedKind(attachment) === kind);
}

export function listSharedKinds(content: SharedContent): SharedKind[] {
  return SHARED_KINDS.filter((kind) => hasSharedKind(content, kind));
}
