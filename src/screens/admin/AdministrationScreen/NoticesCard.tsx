import type { OfficialNotice } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { NavigationRow } from '../../../components/common/NavigationRow';
import { ScheduledNewsRow } from '../../../components/feed/ScheduledNewsRow';
import { useNotices, useNoticeSummary } from '../../../hooks/notices/useNotices';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatDate } from '../../../utils/formatDate';

function NewestNoticeRow({ notice }: { notice: OfficialNotice }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summary = useNoticeSummary(notice);
  return (
    <NavigationRow
      icon="mail-open-outline"
      title={notice.title}
      subtitle={
        summary
          ? t('notices.list.summary', summary)
          : t('notices.report.published', { date: formatDate(notice.createdAt) })
      }
      onPress={() => navigation.navigate('NoticeReport', { postId: notice.id })}
    />
  );
}

export function NoticesCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const notices = useNotices().value ?? [];
  const [newestNotice] = notices;
  return (
    <Card isPadded={false}>
      {newestNotice && <NewestNoticeRow key={newestNotice.id} notice={newestNotice} />}
      {notices.length !== 1 && (
        <NavigationRow
          icon={newestNotice ? 'albums-outline' : 'mail-open-outline'}
          title={t(newestNotice ? 'notices.list.all' : 'notices.list.title')}
          subtitle={newestNotice ? undefined : t('notices.list.hint')}
          onPress={() => navigation.navigate('Notices')}
        />
      )}
      <ScheduledNewsRow />
    </Card>
  );
}
