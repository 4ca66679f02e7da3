import {
  NOTICE_STATUSES,
  toIsoDate,
  type NoticeRecipient,
  type NoticeStatus,
  type OfficialNotice,
} from '@clubroom/domain';
import { without } from 'es-toolkit/array/without';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { noticesApi } from '../../../api/notices.api';
import { Button } from '../../../components/common/Button';
import type { SheetAction } from '../../../context/DialogContext';
import { useShareCsv } from '../../../hooks/sharing/useShareCsv';
import { useDialogs } from '../../../hooks/useDialogs';

interface ExportScope {
  name: 'unreached' | 'unconfirmed' | 'all';
  statuses: NoticeStatus[];
}

const EXPORT_SCOPES: ExportScope[] = [
  { name: 'unreached', statuses: ['unreached'] },
  { name: 'unconfirmed', statuses: without(NOTICE_STATUSES, 'confirmed') },
  { name: 'all', statuses: [...NOTICE_STATUSES] },
];

interface ExportButtonProps {
  notice: OfficialNotice;
  recipients: NoticeRecipient[];
}

export function ExportButton({ notice, recipients }: ExportButtonProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'notices.report' });
  const shareCsv = useShareCsv();
  const { showActionSheet } = useDialogs();
  const [exportReport, { isLoading }] = noticesApi.useExportNoticeReportMutation();

  function createAction({ name, statuses }: ExportScope): SheetAction {
    const count = recipients.filter(({ status }) => statuses.includes(status)).length;
    const fileName = `notice-${toIsoDate(notice.createdAt)}-${name}.csv`;
    return {
      label: t(`exports.${name}`),
      description: t('personCount', { count }),
      disabled: count === 0,
      onPress: () => shareCsv(fileName, exportReport({ postId: notice.id, statuses }).unwrap()),
    };
  }

  return (
    <Button
      isCompact
      variant="secondary"
      icon="download-outline"
      label={t('export')}
      isLoading={isLoading}
      requiresConnection
      onPress={() =>
        showActionSheet({ title: t('export'), actions: EXPORT_SCOPES.map(createAction) })
      }
    />
  );
}
