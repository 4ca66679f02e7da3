import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueueList } from '../../../components/admin/QueueList';
import { EmptyState } from '../../../components/common/EmptyState';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { useDeletionRequests } from '../../../hooks/admin/useAdminQueues';
import { DeletionRequestCard } from './DeletionRequestCard';

export function DeletionRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const requests = useDeletionRequests();
  return (
    <Screen title={t('deletion.queue.title')}>
      <QueueList
        result={requests}
        header={<Notice icon="time-outline" message={t('deletion.queue.hint')} />}
        renderCard={(request) => <DeletionRequestCard request={request} />}
        empty={
          <EmptyState
            icon="checkmark-done"
            title={t('deletion.queue.empty')}
            message={t('deletion.queue.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
