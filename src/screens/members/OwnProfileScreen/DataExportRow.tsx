import { toIsoDate } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dataExportApi } from '../../../api/dataExport.api';
import { ListRow } from '../../../components/common/ListRow';
import { Spinner } from '../../../components/common/Spinner';
import { useBrand } from '../../../hooks/useBrand';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { formatDateTime } from '../../../utils/formatDate';
import { showErrorToast } from '../../../utils/toast';

export function DataExportRow(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const organizationName = useBrand().name;
  const [shareOwnData, { isLoading }] = dataExportApi.useShareOwnDataMutation();

  function exportData(): void {
    const nowMs = Date.now();
    shareOwnData({
      fileName: `my-data-${toIsoDate(nowMs)}.json`,
      about: t('deletion.dataExport.about', { organizationName, time: formatDateTime(nowMs) }),
    })
      .unwrap()
      .catch(showErrorToast);
  }

  return (
    <ListRow
      icon="download-outline"
      title={t('deletion.dataExport.title')}
      subtitle={t(isOnline ? 'deletion.dataExport.hint' : 'common.requiresConnection')}
      trailing={isLoading && <Spinner />}
      disabled={!isOnline || isLoading}
      onPress={exportData}
    />
  );
}
