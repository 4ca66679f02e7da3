import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { NavigationRow } from '../../../components/common/NavigationRow';
import { Screen } from '../../../components/common/Screen';
import { useNotices } from '../../../hooks/notices/useNotices';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatDate } from '../../../utils/formatDate';

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const result = useNotices();
  return (
    <Screen title={t('notices.list.title')}>
      <AsyncContent
        result={result}
        empty={
          <EmptyState
            icon="mail-open-outline"
            title={t('notices.list.emptyTitle')}
            message={t('notices.list.emptyMessage')}
            action={{
              label: t('feed.newPost'),
              onPress: () => navigation.navigate('PostComposer', {}),
            }}
          />
        }
      >
        {(notices) => (
          <FormScrollView>
            <Card isPadded={false}>
              {notices.map(({ id, title, createdAt }) => (
                <NavigationRow
                  key={id}
                  icon="mail-open-outline"
                  title={title}
                  subtitle={formatDate(createdAt)}
                  onPress={() => navigation.navigate('NoticeReport', { postId: id })}
                />
              ))}
            </Card>
          </FormScrollView>
        )}
      </AsyncContent>
    </Screen>
  );
}
