import type { OfficialNotice } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MailingCard } from '../../../components/admin/invitations/MailingProgress';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { useNotice, useNoticeReport } from '../../../hooks/notices/useNotices';
import type { ScreenProps } from '../../../types/navigation';
import { RecipientList } from './RecipientList';
import { SummaryCard } from './SummaryCard';

function NoticeReport({ notice }: { notice: OfficialNotice }): ReactElement {
  const { runningMailings, ...result } = useNoticeReport(notice);
  return (
    <AsyncContent result={result}>
      {(report) => (
        <RecipientList
          recipients={report.recipients}
          onRefresh={result.retry}
          header={
            <>
              <SummaryCard notice={notice} {...report} />
              {runningMailings.map((mailing) => (
                <MailingCard key={mailing.id} mailing={mailing} />
              ))}
            </>
          }
        />
      )}
    </AsyncContent>
  );
}

export function NoticeReportScreen({ route }: ScreenProps<{ postId: string }>): ReactElement {
  const { t } = useTranslation();
  const result = useNotice(route.params.postId);
  return (
    <Screen title={t('notices.label')} background="surface">
      <AsyncContent
        result={result}
        empty={
          <EmptyState
            icon="mail-open-outline"
            title={t('notices.report.missingTitle')}
            message={t('notices.report.missingMessage')}
          />
        }
      >
        {(notice) => <NoticeReport key={notice.id} notice={notice} />}
      </AsyncContent>
    </Screen>
  );
}
