import { EMPTY_POLL, listPollIssues, timezoneDatabase, type Poll } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDialogs } from '../../../hooks/useDialogs';
import { useNow } from '../../../hooks/useNow';
import { AlertText } from '../../common/AlertText';
import { AppText } from '../../common/AppText';
import { ChipGroup } from '../../common/ChipGroup';
import { IconButton } from '../../common/IconButton';
import { DateOptionFields, TextOptionFields } from './OptionFields';
import { PollSettings } from './PollSettings';
import { useStyles } from './styles';

const OPTION_TYPES = ['text', 'date'] as const;

interface PollEditorProps {
  poll: Poll;
  onChange: (poll: Poll) => void;
  onRemove?: () => void;
}

export function PollEditor({ poll, onChange, onRemove }: PollEditorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { confirm } = useDialogs();
  const hasDates = poll.timezone !== null;
  // Switching back restores the options of the other type.
  const [otherOptions, setOtherOptions] = useState(hasDates ? EMPTY_POLL.options : []);
  // The closing time can pass while the editor is open.
  useNow();
  const issues = listPollIssues(poll);
  const OptionFields = hasDates ? DateOptionFields : TextOptionFields;
  const updatePoll = (changes: Partial<Poll>): void => onChange({ ...poll, ...changes });

  function setHasDates(shouldHaveDates: boolean): void {
    if (shouldHaveDates === hasDates) return;
    setOtherOptions(poll.options);
    const timezone = shouldHaveDates ? timezoneDatabase.guess(true) : null;
    updatePoll({ options: otherOptions, timezone });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed =
      poll.options.join('') === '' ||
      (await confirm({
        title: t('polls.editor.removeTitle'),
        message: t('polls.editor.removeMessage'),
        confirmLabel: t('polls.editor.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) onRemove?.();
  }

  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <AppText role="heading" aria-level={2} variant="headline" style={styles.fill}>
          {t('polls.title')}
        </AppText>
        <ChipGroup
          label={t('polls.editor.optionType')}
          options={OPTION_TYPES}
          getOptionLabel={(type) => t(`polls.editor.${type}Options`)}
          value={hasDates ? 'date' : 'text'}
          onChange={(type) => setHasDates(type === 'date')}
          style={styles.row}
        />
        {onRemove && (
          <IconButton icon="close" label={t('polls.editor.remove')} onPress={confirmRemoval} />
        )}
      </View>
      <OptionFields poll={poll} onChange={updatePoll} />
      {issues.includes('duplicate_options') && (
        <AlertText variant="small" color="danger">
          {t('polls.editor.issues.duplicate_options')}
        </AlertText>
      )}
      <AppText variant="caption" color="textSecondary">
        {t(
          issues.includes('too_few_options')
            ? 'polls.editor.issues.too_few_options'
            : 'polls.editor.fixedHint',
        )}
      </AppText>
      <PollSettings poll={poll} onChange={updatePoll} />
      {issues.includes('closing_time_passed') && (
        <AlertText variant="small" color="danger">
          {t('polls.editor.issues.closing_time_passed')}
        </AlertText>
      )}
    </View>
  );
}
