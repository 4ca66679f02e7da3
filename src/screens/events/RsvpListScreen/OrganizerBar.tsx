import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionBar } from '../../../components/common/ActionBar';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { InlineError } from '../../../components/common/InlineError';
import { StatusText } from '../../../components/common/StatusText';
import { createStyles } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { EventMessageSheet } from './EventMessageSheet';
import type { CheckIns } from './useCheckIns';

interface OrganizerBarProps {
  eventId: string;
  /** Null unless the organizer is taking attendance. */
  checkIns: CheckIns | null;
  onToggleCheckIn: () => void;
}

export function OrganizerBar({
  eventId,
  checkIns,
  onToggleCheckIn,
}: OrganizerBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isComposing, setIsComposing] = useState(false);
  return (
    <ActionBar>
      {checkIns?.error && <InlineError error={checkIns.error} onRetry={checkIns.retry} />}
      {checkIns ? (
        <View style={styles.row}>
          <View style={styles.texts}>
            <StatusText weight="semibold">
              {t('rsvps.list.checkedIn', { formattedCount: formatCount(checkIns.memberIds.size) })}
            </StatusText>
            <AppText variant="small" color="textSecondary">
              {t('rsvps.list.checkInHint')}
            </AppText>
          </View>
          <Button label={t('common.done')} isCompact onPress={onToggleCheckIn} />
        </View>
      ) : (
        <View style={styles.row}>
          <Button
            label={t('rsvps.messages.compose')}
            variant="secondary"
            isCompact
            requiresConnection
            onPress={() => setIsComposing(true)}
            style={styles.button}
          />
          <Button
            label={t('rsvps.list.startCheckIn')}
            isCompact
            requiresConnection
            onPress={onToggleCheckIn}
            style={styles.button}
          />
        </View>
      )}
      <EventMessageSheet
        eventId={eventId}
        isVisible={isComposing}
        onClose={() => setIsComposing(false)}
      />
    </ActionBar>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  texts: { flex: 1 },
  button: { flexGrow: 1, maxWidth: '100%' },
}));
