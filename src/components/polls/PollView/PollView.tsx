import { listLeadingOptions } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { createStyles } from '../../../theme';
import {
  formatClosingTime,
  formatPollOption,
  getForeignTimezoneCity,
} from '../../../utils/pollDates';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { PollEventButton } from './PollEventButton';
import { PollOption } from './PollOption';
import { PollVoters } from './PollVoters';
import { usePoll, type PollSource } from './usePoll';

interface PollViewProps extends PollSource, Pick<ViewProps, 'style'> {
  onLongPress?: () => void;
}

export function PollView({ onLongPress, style, ...source }: PollViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { poll } = source;
  const { pollTally } = source.content;
  const { ownIndexes, isClosed, canVote, note, toggleOption } = usePoll(source);
  const leadingOptions = listLeadingOptions({ poll, pollTally });
  const zone = getForeignTimezoneCity(poll);
  const captions = compact([
    t(poll.isAnonymous ? 'polls.anonymous' : 'polls.named'),
    poll.isMultipleChoice && t('polls.multipleChoice'),
    zone && t('polls.timezone', { zone }),
    poll.closesAt &&
      (isClosed
        ? t('polls.closed')
        : t('polls.closesAt', { time: formatClosingTime(poll.closesAt) })),
  ]);

  return (
    <View style={[styles.poll, style]}>
      <View style={styles.caption}>
        <Icon
          name={poll.isAnonymous ? 'eye-off-outline' : 'eye-outline'}
          size="sm"
          color="textSecondary"
        />
        <AppText
          variant="caption"
          weight="semibold"
          color="textSecondary"
          style={styles.captionText}
        >
          {captions.join(' · ')}
        </AppText>
      </View>
      <View
        role={poll.isMultipleChoice ? 'group' : 'radiogroup'}
        aria-label={t('polls.title')}
        style={styles.poll}
      >
        {poll.options.map((option, index) => (
          <PollOption
            key={option}
            label={formatPollOption(poll, option)}
            role={poll.isMultipleChoice ? 'checkbox' : 'radio'}
            isChecked={ownIndexes.includes(index)}
            isClosed={isClosed}
            isLeading={leadingOptions.includes(option)}
            voteCount={pollTally?.voteCounts[index] ?? 0}
            voterCount={pollTally?.voterCount ?? 0}
            disabled={!canVote}
            onPress={() => toggleOption(index)}
            onLongPress={onLongPress}
          />
        ))}
      </View>
      <PollVoters {...source} />
      {note !== null && (
        <AppText variant="small" color="textSecondary">
          {note}
        </AppText>
      )}
      {poll.timezone !== null && leadingOptions.length > 0 && <PollEventButton {...source} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  poll: { gap: spacing.sm },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  captionText: { flex: 1 },
}));
