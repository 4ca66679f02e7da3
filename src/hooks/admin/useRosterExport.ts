import moment from 'moment';
import { rosterApi } from '../../api/roster.api';
import { showErrorToast } from '../../utils/toast';
import { useServices } from '../useServices';

export function useRosterExport(): { exportRoster: () => void; isExporting: boolean } {
  const { files } = useServices();
  const [requestExport, { isLoading }] = rosterApi.useExportRosterMutation();
  return {
    isExporting: isLoading,
    exportRoster: () => {
      const fileName = `members-${moment().format('YYYY-MM-DD')}.csv`;
      requestExport({})
        .unwrap()
        .then(({ text }) => files.shareTextFile({ fileName, mime: 'text/csv', text }))
        .catch(showErrorToast);
    },
  };
}
