import { round } from 'es-toolkit/math/round';
import { i18n } from '../i18n';

const KILOBYTE = 1000;
const countFormat = new Intl.NumberFormat('en');

/** "1,240". */
export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** "240 KB" or "1.2 MB". */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < KILOBYTE) return i18n.t('common.fileSize.bytes', { size: sizeBytes });
  const kilobytes = Math.round(sizeBytes / KILOBYTE);
  return kilobytes < KILOBYTE
    ? i18n.t('common.fileSize.kilobytes', { size: kilobytes })
    : i18n.t('common.fileSize.megabytes', { size: round(kilobytes / KILOBYTE, 1) });
}
