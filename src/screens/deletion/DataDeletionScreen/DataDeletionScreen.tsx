import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Screen } from '../../../components/common/Screen';
import { Skeleton } from '../../../components/common/Skeleton';
import { useOwnDeletionRequest } from '../../../hooks/deletion/useOwnDeletionRequest';
import { DeletionRequestForm } from './DeletionRequestForm';
import { PendingDeletion } from './PendingDeletion';

export function DataDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const result = useOwnDeletionRequest();
  return (
    <Screen title={t('deletion.title')}>
      <AsyncContent
        result={result}
        skeleton={<Skeleton variant="cards" />}
        empty={<DeletionRequestForm />}
      >
        {(request) => <PendingDeletion request={request} />}
      </AsyncContent>
    </Screen>
  );
}
