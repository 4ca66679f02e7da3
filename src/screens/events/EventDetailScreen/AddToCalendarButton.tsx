import type { OrganizationEvent } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calendarApi } from '../../../api/calendar.api';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { usePermissionRequest } from '../../../hooks/media/usePermissionRequest';
import { useMemberId } from '../../../hooks/useAccount';
import { createStyles } from '../../../theme';
import { showErrorToast, showToast } from '../../../utils/toast';

export function AddToCalendarButton({ event }: { event: OrganizationEvent }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const memberId = useMemberId();
  const requestPermission = usePermissionRequest();
  const [addToCalendar, { isLoading }] = calendarApi.useAddToCalendarMutation();
  const isInCalendar = !!calendarApi.useGetCalendarRecordsQuery({ memberId }).data?.[event.id];

  async function addEvent(): Promise<void> {
    if (!(await requestPermission('calendar'))) return;
    await addToCalendar({ memberId, event }).unwrap();
    showToast(t(isInCalendar ? 'events.detail.updated' : 'events.detail.added'));
  }

  return (
    <View style={styles.action}>
      <Button
        label={t('events.detail.addToCalendar')}
        icon={isInCalendar ? 'checkmark-circle' : 'calendar-outline'}
        variant="secondary"
        isCompact
        isLoading={isLoading}
        onPress={() => addEvent().catch(showErrorToast)}
      />
      {isInCalendar && (
        <AppText variant="caption" color="textSecondary">
          {t('events.detail.inCalendar')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({ action: { alignItems: 'flex-start' } }));
