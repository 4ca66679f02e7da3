import { canMailRosterEntry, isRenewalReminderDue } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMembershipActions } from '../../../components/admin/useMembershipActions';
import { ActionBar } from '../../../components/common/ActionBar';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { createStyles } from '../../../theme';
import type { RosterPerson } from '../../../types/RosterPerson';
import { showErrorToast } from '../../../utils/toast';
import { ReminderSheet } from './ReminderSheet';
import type { RenewalStatus } from './useRenewals';

interface RenewalActionsProps {
  status: RenewalStatus;
  people: RosterPerson[];
  nowMs: number;
}

export function RenewalActions({ status, people, nowMs }: RenewalActionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { endMemberships, restoreMemberships, isEnding, isRestoring } = useMembershipActions();
  const recipientIds = people
    .filter((person) => canMailRosterEntry(person) && isRenewalReminderDue(person, nowMs))
    .map(({ id }) => id);
  const buttonProps = { requiresConnection: true, style: styles.button };

  return (
    <>
      {people.length > 0 && (
        <ActionBar>
          {status !== 'lapsed' && recipientIds.length < people.length && (
            <AppText variant="caption" color="textSecondary" isCentered>
              {t('lifecycle.reminder.skipped')}
            </AppText>
          )}
          <View style={styles.buttons}>
            {status === 'overdue' && (
              <Button
                {...buttonProps}
                variant="secondary"
                label={t('lifecycle.end.lapsed.confirm')}
                isLoading={isEnding}
                onPress={() => endMemberships(people, 'lapsed').catch(showErrorToast)}
              />
            )}
            {status === 'lapsed' ? (
              <Button
                {...buttonProps}
                label={t('lifecycle.restore.action', { count: people.length })}
                isLoading={isRestoring}
                onPress={() => restoreMemberships(people).catch(showErrorToast)}
              />
            ) : (
              <Button
                {...buttonProps}
                label={t('lifecycle.reminder.action', { count: recipientIds.length })}
                disabled={recipientIds.length === 0}
                onPress={() => setIsSheetVisible(true)}
              />
            )}
          </View>
        </ActionBar>
      )}
      <ReminderSheet
        entryIds={recipientIds}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
}));
