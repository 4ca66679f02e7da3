import { getDefaultPublishTime } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { RowIcon } from '../../../components/common/RowIcon';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { InstantField } from '../../../components/events/InstantField';
import { useStyles } from './styles';
import type { PostComposer } from './usePostComposer';

export function PublishTimeFields({ composer }: { composer: PostComposer }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { draft, updateDraft, isEdit } = composer;
  const { publishAt } = draft;
  const isScheduled = publishAt !== null;
  if (isEdit && !isScheduled) return null;
  const hint = t(isScheduled ? 'news.schedule.delayHint' : 'news.schedule.hint');
  return (
    <Card isPadded={false}>
      <SwitchRow
        leading={<RowIcon name="time" />}
        label={t('news.schedule.toggle')}
        description={draft.poll ? t('news.schedule.pollHint') : hint}
        value={isScheduled}
        disabled={isEdit || (draft.poll !== null && !isScheduled)}
        onValueChange={(isOn) =>
          updateDraft({ publishAt: isOn ? getDefaultPublishTime(Date.now()) : null })
        }
      />
      {isScheduled && (
        <View style={styles.publishTime}>
          <InstantField
            labels={t('news.schedule.labels', { returnObjects: true })}
            value={publishAt}
            errorCode={composer.isPublishTimeValid ? undefined : 'invalid_publish_time'}
            onChange={(value) => updateDraft({ publishAt: value })}
          />
        </View>
      )}
    </Card>
  );
}
