import { getFileExtension } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import type { IconName } from '../../types/icon';
import { formatFileSize } from '../formatNumber';

const ICONS_BY_MIME_PATTERN: [RegExp, IconName][] = [
  [/^image\//, 'image'],
  [/^video\//, 'videocam'],
  [/^audio\//, 'musical-notes'],
  [/spreadsheet|excel|csv/, 'grid'],
  [/presentation|powerpoint/, 'easel'],
  [/zip|compressed|x-tar/, 'archive'],
];

export function getFileIcon(mime: string): IconName {
  return ICONS_BY_MIME_PATTERN.find(([pattern]) => pattern.test(mime))?.[1] ?? 'document-text';
}

/** "PDF · 240 KB". */
export function describeFile({
  fileName,
  sizeBytes,
}: {
  fileName: string;
  sizeBytes: number;
}): string {
  return compact([getFileExtension(fileName).toUpperCase(), formatFileSize(sizeBytes)]).join(' · ');
}
