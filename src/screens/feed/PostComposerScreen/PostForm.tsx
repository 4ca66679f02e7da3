import { EMPTY_POLL, type Post, type ScheduledNews } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { CharacterCounter } from '../../../components/common/CharacterCounter';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { Screen } from '../../../components/common/Screen';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { TextField } from '../../../components/common/TextField';
import { MentionSuggestions } from '../../../components/content/MentionSuggestions';
import { AttachButton } from '../../../components/media/AttachButton';
import { AttachmentTray } from '../../../components/media/AttachmentTray';
import { WriteRestrictionNotice } from '../../../components/moderation/WriteRestrictionNotice';
import { PollEditor } from '../../../components/polls/PollEditor/PollEditor';
import type { SheetAction } from '../../../context/DialogContext';
import { useMentionInput } from '../../../hooks/content/useMentions';
import { useAttachmentSources } from '../../../hooks/media/useAttachmentSources';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { NewsFields } from './NewsFields';
import { PostDestination } from './PostDestination';
import { PublishTimeFields } from './PublishTimeFields';
import { useStyles } from './styles';
import { usePostComposer } from './usePostComposer';

interface PostFormProps {
  original: Post | ScheduledNews | null;
  presetGroupId: string | null;
}

export function PostForm({ original, presetGroupId }: PostFormProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const composer = usePostComposer(original, presetGroupId);
  const { draft, updateDraft, uploads, isEdit, canSend, sendDraft } = composer;
  const { inputProps, suggestionProps } = useMentionInput(draft.text, (text) =>
    updateDraft({ text }),
  );
  const sources = useAttachmentSources(uploads);
  const canAddPoll = !isEdit && draft.publishAt === null && draft.poll === null;
  const pollAction: SheetAction = {
    icon: 'stats-chart-outline',
    label: t('polls.editor.add'),
    onPress: () => updateDraft({ poll: EMPTY_POLL }),
  };
  const canDiscard =
    !isEdit &&
    (draft.text !== '' ||
      draft.headline !== '' ||
      draft.cover !== null ||
      draft.poll !== null ||
      draft.attachments.length > 0);
  const sendLabel = t(draft.publishAt === null ? 'common.send' : 'news.schedule.submit');

  return (
    <Screen
      title={t(isEdit ? 'feed.composer.editTitle' : 'feed.newPost')}
      // Unlike other details, the composer can also be closed beside the list.
      onBack={() => navigation.goBack()}
      offlineMessage={t('feed.composer.offline')}
      actions={
        canDiscard
          ? [
              {
                icon: 'trash-outline',
                label: t('feed.composer.discardDraft'),
                onPress: composer.confirmDiscard,
              },
            ]
          : []
      }
      trailing={
        <Button
          variant="header"
          isCompact
          label={isEdit ? t('common.save') : sendLabel}
          disabled={!canSend}
          onPress={sendDraft}
        />
      }
      footer={
        <>
          {suggestionProps && (
            <MentionSuggestions
              audience={{ groupId: composer.group?.id ?? null }}
              canMentionEveryone
              {...suggestionProps}
            />
          )}
          <View style={styles.toolbar}>
            <AttachButton
              sources={sources}
              extraActions={canAddPoll ? [pollAction] : []}
              isLabelVisible
            />
            <CharacterCounter text={inputProps.value} />
          </View>
        </>
      }
    >
      <FormScrollView>
        <PostDestination composer={composer} />
        <WriteRestrictionNotice restriction={composer.restriction} />
        {draft.isNews && <NewsFields composer={composer} />}
        <TextField
          multiline
          label={t(draft.poll ? 'polls.editor.question' : 'feed.composer.textLabel')}
          placeholder={t(
            draft.poll ? 'polls.editor.questionPlaceholder' : 'feed.composer.placeholder',
          )}
          {...inputProps}
          error={composer.hasForbiddenMention ? t('comments.everyoneForbidden') : undefined}
          isCompact={draft.poll !== null}
          style={!draft.poll && styles.text}
        />
        <AttachmentTray uploads={uploads} />
        {draft.poll && (
          <PollEditor
            poll={draft.poll}
            onChange={(poll) => updateDraft({ poll })}
            onRemove={() => updateDraft({ poll: null })}
          />
        )}
        {draft.isNews && <PublishTimeFields composer={composer} />}
        {(composer.canEnablePreview || draft.isPublicPreviewEnabled) && (
          <Card isPadded={false}>
            <SwitchRow
              label={t('feed.composer.publicPreview')}
              description={t('feed.composer.publicPreviewHint')}
              value={draft.isPublicPreviewEnabled}
              onValueChange={(isPublicPreviewEnabled) => updateDraft({ isPublicPreviewEnabled })}
            />
          </Card>
        )}
      </FormScrollView>
    </Screen>
  );
}
