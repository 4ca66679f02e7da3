import type { Group } from '@clubroom/domain';
import { i18n } from '../../i18n';

/** "By request · 24 members". */
export function formatGroupSummary({ visibility, memberCount }: Group): string {
  return i18n.t('groups.summary', {
    visibility: i18n.t(`groups.visibility.${visibility}.label`),
    count: memberCount,
  });
}
