import { INBOX_RETENTION_DAYS, type InboxEntry } from '@clubroom/domain';
import { CommonActions } from '@react-navigation/native';
import { partition } from 'es-toolkit/array/partition';
import { pick } from 'es-toolkit/object/pick';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppList } from '../../../components/common/AppList';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { useInbox, useMarkInboxRead } from '../../../hooks/inbox/useInbox';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { getTargetRoute } from '../../../utils/getTargetRoute';
import { InboxRow } from './InboxRow';

type SectionName = 'unread' | 'read';

/** An opened entry stays in its section, so that a press moves no row. */
function buildItems(entries: InboxEntry[], openedIds: string[]): (SectionName | InboxEntry)[] {
  const [unread, read] = partition(entries, ({ id, isRead }) => !isRead || openedIds.includes(id));
  const sections = { unread, read };
  return (['unread', 'read'] as const).flatMap((name) =>
    sections[name].length > 0 ? [name, ...sections[name]] : [],
  );
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const inbox = useInbox();
  const markRead = useMarkInboxRead();
  const [openedIds, setOpenedIds] = useState<string[]>([]);
  const newestUnreadEntry = inbox.value?.find(({ isRead }) => !isRead);

  function openEntry(entry: InboxEntry): void {
    if (!entry.isRead) {
      setOpenedIds([...openedIds, entry.id]);
      markRead(entry);
    }
    const [, name, params] = getTargetRoute(entry.target);
    const position = pick(entry.parameters, ['messageId', 'commentId']);
    navigation.dispatch(CommonActions.navigate(name, params && { ...params, ...position }));
  }

  function markAllRead(): void {
    if (newestUnreadEntry) markRead(newestUnreadEntry, { includesOlder: true });
    setOpenedIds([]);
  }

  return (
    <Screen
      title={t('inbox.title')}
      background="surface"
      actions={
        newestUnreadEntry && [
          { icon: 'checkmark-done', label: t('inbox.markAllRead'), onPress: markAllRead },
        ]
      }
    >
      <AsyncContent
        result={inbox}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('inbox.empty.title')}
            message={t('inbox.empty.message', { count: INBOX_RETENTION_DAYS })}
            action={{
              variant: 'secondary',
              label: t('push.title'),
              onPress: () => navigation.navigate('NotificationSettings'),
            }}
          />
        }
      >
        {(entries) => (
          <AppList
            data={buildItems(entries, openedIds)}
            keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
            getItemType={(item) => typeof item}
            renderItem={({ item }) =>
              typeof item === 'string' ? (
                <SectionHeading title={t(`inbox.sections.${item}`)} />
              ) : (
                <InboxRow entry={item} onPress={() => openEntry(item)} />
              )
            }
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={inbox.loadOlder}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
