import {
  getEventDateRange,
  seriesScopeSchema,
  type OrganizationEvent,
  type SeriesScope,
} from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import { eventsApi } from '../../../api/events.api';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { formatFullDate } from '../../../utils/events/formatEventTime';
import { showToast } from '../../../utils/toast';

const SCOPE_ICONS = { single: 'today-outline', following: 'repeat-outline' } as const;

/** For an occurrence of a series, each action first prompts for its `SeriesScope`. */
export function useEventChangeActions(): Record<
  'editEvent' | 'cancelEvent',
  (event: OrganizationEvent) => unknown
> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirm, showActionSheet } = useDialogs();
  const [sendCancellation] = eventsApi.useCancelEventMutation();

  function showScopeChoice(title: string, onSelect: (scope: SeriesScope) => unknown): void {
    showActionSheet({
      title,
      actions: seriesScopeSchema.options.map((scope) => ({
        label: t(`series.scopes.${scope}`),
        icon: SCOPE_ICONS[scope],
        requiresConnection: true,
        onPress: () => onSelect(scope),
      })),
    });
  }

  async function confirmCancellation(event: OrganizationEvent, scope?: SeriesScope): Promise<void> {
    const values = { title: event.title, date: formatFullDate(getEventDateRange(event).firstDate) };
    const isConfirmed = await confirm({
      title: t(scope ? `series.cancellations.${scope}.title` : 'events.detail.cancelTitle', values),
      message: t('events.detail.cancelMessage'),
      confirmLabel: t(scope ? `series.cancellations.${scope}.confirm` : 'events.detail.cancel'),
      cancelLabel: t('events.detail.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendCancellation({ eventId: event.id, scope: scope ?? 'single' }).unwrap();
    showToast(t('events.detail.cancelDone'));
  }

  return {
    editEvent: ({ id: eventId, series }) =>
      series
        ? showScopeChoice(t('series.editTitle'), (scope) =>
            navigation.navigate('EditEvent', { eventId, scope }),
          )
        : navigation.navigate('EditEvent', { eventId }),
    cancelEvent: (event) =>
      event.series
        ? showScopeChoice(t('series.cancelTitle'), (scope) => confirmCancellation(event, scope))
        : confirmCancellation(event),
  };
}
