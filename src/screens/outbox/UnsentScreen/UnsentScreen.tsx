import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppList } from '../../../components/common/AppList';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectFailedEntries } from '../../../reducers/outbox.reducer';
import { useStyles } from './styles';
import { UnsentCard } from './UnsentCard';

export function UnsentScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const entries = useAppSelector(selectFailedEntries);
  return (
    <Screen title={t('outbox.title')}>
      {entries.length === 0 ? (
        <EmptyState
          icon="checkmark-circle-outline"
          title={t('outbox.emptyTitle')}
          message={t('outbox.emptyMessage')}
        />
      ) : (
        <AppList
          data={entries}
          keyExtractor={({ id }) => id}
          renderItem={({ item: entry }) => <UnsentCard entry={entry} />}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}
