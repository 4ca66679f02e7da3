import { collections, type ScheduledNews } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { newsApi } from '../../../api/news.api';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { LinkedText } from '../../../components/common/LinkedText';
import { Notice } from '../../../components/common/Notice';
import { FeedCell } from '../../../components/feed/FeedCell';
import { NewsHeading } from '../../../components/feed/NewsHeading';
import { AttachmentList } from '../../../components/media/AttachmentList';
import type { SheetAction } from '../../../context/DialogContext';
import { useDisplayText } from '../../../hooks/content/useMentions';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { formatDateTime } from '../../../utils/formatDate';
import { showToast } from '../../../utils/toast';
import { useStyles } from './styles';

function useScheduledNewsMenu({ id: postId, authorId }: ScheduledNews): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAuthor = useMemberId() === authorId;
  const { confirm, showActionSheet } = useDialogs();
  const [resolveNews] = newsApi.useResolveScheduledNewsMutation();

  function createResolveAction(resolution: 'published' | 'deleted'): SheetAction {
    const label = t(`news.scheduled.${resolution}.label`);
    const isDestructive = resolution === 'deleted';
    return {
      label,
      icon: isDestructive ? 'trash-outline' : 'megaphone-outline',
      isDestructive,
      requiresConnection: true,
      onPress: async () => {
        const isConfirmed = await confirm({
          title: t(`news.scheduled.${resolution}.title`),
          message: t(`news.scheduled.${resolution}.message`),
          confirmLabel: label,
          isDestructive,
        });
        if (!isConfirmed) return;
        await resolveNews({ postId, resolution }).unwrap();
        showToast(t(`news.scheduled.${resolution}.toast`));
      },
    };
  }

  return () =>
    showActionSheet({
      actions: compact<SheetAction | false>([
        isAuthor && {
          label: t('common.edit'),
          icon: 'create-outline',
          requiresConnection: true,
          onPress: () => navigation.navigate('PostComposer', { scheduledNewsId: postId }),
        },
        createResolveAction('published'),
        createResolveAction('deleted'),
      ]),
    });
}

export function ScheduledNewsCard({ news }: { news: ScheduledNews }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openMenu = useScheduledNewsMenu(news);
  const text = useDisplayText(news.text);
  const name = useMemberSummary(news.authorId).displayName;
  const documentPath = collections.scheduledNews.getDocumentPath(news.id);
  return (
    <FeedCell>
      <Card role="article">
        <NewsHeading news={news} documentPath={documentPath} />
        <View style={styles.body}>
          <View style={styles.byline}>
            <View style={styles.bylineTexts}>
              <AppText variant="small" weight="semibold" color="primaryText">
                {t('news.schedule.saved', { time: formatDateTime(news.publishAt) })}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {t('news.scheduled.author', { name })}
              </AppText>
            </View>
            <IconButton
              icon="ellipsis-horizontal"
              size="md"
              label={t('news.scheduled.options')}
              onPress={openMenu}
            />
          </View>
          {news.holdReason && (
            <Notice tint="amber" message={t(`news.scheduled.holdReasons.${news.holdReason}`)} />
          )}
          {text !== '' && <LinkedText text={text} shouldLinkEmails selectable />}
          <AttachmentList documentPath={documentPath} attachments={news.attachments} />
        </View>
      </Card>
    </FeedCell>
  );
}
