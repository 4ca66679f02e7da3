import type { InvitationSummary } from '@clubroom/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useRefusedEntries } from '../../../hooks/admin/useInvitations';
import { useRosterPersonLookup } from '../../../hooks/admin/useRoster';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Subscription } from '../../../hooks/useSubscription';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { InlineError } from '../../common/InlineError';
import { SectionHeading } from '../../common/SectionHeading';
import { Skeleton } from '../../common/Skeleton';
import { RosterEntryRow } from '../RosterEntryRow';
import { JoinedCard } from './JoinedCard';
import { MailingProgress } from './MailingProgress';
import { useStyles } from './styles';

interface InvitationOverviewProps {
  summary: Subscription<InvitationSummary>;
  header?: ReactNode;
}

/** The progress of the mailings, how many have joined, and the refused addresses. */
export function InvitationOverview({ summary, header }: InvitationOverviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const getPerson = useRosterPersonLookup();
  const refusedCount = summary.value?.refusedAddressCount ?? 0;
  const refusedEntries = useRefusedEntries(refusedCount);

  return (
    <FlatList
      data={refusedEntries.value}
      tabIndex={0}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.sections}>
          {header}
          <MailingProgress />
          <JoinedCard summary={summary} />
          {refusedCount > 0 && (
            <View>
              <SectionHeading title={t('admin.invitations.refused.title')} isPadded={false} />
              <AppText variant="small" color="textSecondary" style={styles.sectionHint}>
                {t('admin.invitations.refused.hint')}
              </AppText>
            </View>
          )}
          <InlineError error={refusedEntries.error} onRetry={refusedEntries.retry} />
          {refusedEntries.isLoading && <Skeleton count={1} />}
        </View>
      }
      renderItem={({ item }) => (
        <Card isPadded={false}>
          <RosterEntryRow
            person={getPerson(item)}
            hasChevron
            onPress={() => navigation.navigate('RosterEntry', { entryId: item.id })}
          />
        </Card>
      )}
    />
  );
}
