import { toIsoDate } from '@clubroom/domain';
import { rosterApi } from '../../api/roster.api';
import { useShareCsv } from '../sharing/useShareCsv';

export function useRosterExport(): { exportRoster: () => void; isExporting: boolean } {
  const shareCsv = useShareCsv();
  const [requestExport, { isLoading }] = rosterApi.useExportRosterMutation();
  return {
    isExporting: isLoading,
    exportRoster: () => {
      const fileName = `members-${toIsoDate(Date.now())}.csv`;
      void shareCsv(fileName, requestExport({}).unwrap());
    },
  };
}
