import { EMPTY_POLL, MAX_TEXT_LENGTH } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { Screen } from '../../../components/common/Screen';
import { TextField } from '../../../components/common/TextField';
import { PollEditor } from '../../../components/polls/PollEditor/PollEditor';
import { useChannelTitle } from '../../../hooks/chats/useChannelTitle';
import { useContentComposer } from '../../../hooks/content/useContentComposer';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ScreenProps } from '../../../types/navigation';

/** Has a draft of its own, so a message that the member has begun stays as it is. */
export function ChatPollScreen({ route }: ScreenProps<{ channelId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { channelId } = route.params;
  const { draft, canSend, updateDraft, sendDraft } = useContentComposer({
    draftKey: `poll/${channelId}`,
    getDestination: () => ({ kind: 'message', channelId, replyToId: null }),
    original: null,
    onQueued: () => navigation.goBack(),
  });

  return (
    <Screen
      title={t('polls.editor.newPoll')}
      subtitle={useChannelTitle(channelId)}
      trailing={
        <Button
          variant="header"
          isCompact
          label={t('common.send')}
          disabled={!canSend || draft.poll === null}
          onPress={sendDraft}
        />
      }
    >
      <FormScrollView>
        <TextField
          multiline
          isCompact
          label={t('polls.editor.question')}
          placeholder={t('polls.editor.questionPlaceholder')}
          maxLength={MAX_TEXT_LENGTH}
          value={draft.text}
          onChangeText={(text) => updateDraft({ text })}
        />
        <PollEditor poll={draft.poll ?? EMPTY_POLL} onChange={(poll) => updateDraft({ poll })} />
      </FormScrollView>
    </Screen>
  );
}
