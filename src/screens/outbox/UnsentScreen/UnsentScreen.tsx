import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppList } from '../../../components/common/AppList';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectFailedEntries, selectUnreadableRecords } from '../../../reducers/outbox.reducer';
import { useStyles } from './styles';
import { UnreadableCard } from './UnreadableCard';
import { UnsentCard } from './UnsentCard';

export function UnsentScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const items = [
    ...useAppSelector(selectUnreadableRecords),
    ...useAppSelector(selectFailedEntries),
  ];
  return (
    <Screen title={t('outbox.title')}>
      {items.length === 0 ? (
        <EmptyState
          icon="checkmark-circle-outline"
          title={t('outbox.emptyTitle')}
          message={t('outbox.emptyMessage')}
        />
      ) : (
        <AppList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) =>
            'operation' in item ? (
              <UnsentCard entry={item} />
            ) : (
              <UnreadableCard recordId={item.id} />
            )
          }
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}
