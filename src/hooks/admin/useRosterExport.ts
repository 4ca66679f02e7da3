import { toIsoDate } from '@clubroom/domain';
import { rosterApi } from '../../api/roster.api';
import { showErrorToast } from '../../utils/toast';
import { useServices } from '../useServices';

export function useRosterExport(): { exportRoster: () => void; isExporting: boolean } {
  const { files } = useServices();
  const [requestExport, { isLoading }] = rosterApi.useExportRosterMutation();
  return {
    isExporting: isLoading,
    exportRoster: () => {
      const fileName = `members-${toIsoDate(Date.now())}.csv`;
      requestExport({})
        .unwrap()
        .then(({ text }) => files.shareTextFile({ fileName, mime: 'text/csv', text }))
        .catch(showErrorToast);
    },
  };
}
