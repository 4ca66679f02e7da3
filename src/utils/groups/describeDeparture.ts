import type { Group } from '@clubroom/domain';
import { i18n } from '../../i18n';
import type { GroupDeparture } from '../../types/GroupDeparture';

/** Describes the access that the member loses, and how it can be restored. */
export function describeDeparture(departure: GroupDeparture, { visibility }: Group): string {
  return departure === 'leave'
    ? i18n.t(`groups.departure.leave.messages.${visibility}`)
    : i18n.t('groups.departure.stepDown.message');
}
