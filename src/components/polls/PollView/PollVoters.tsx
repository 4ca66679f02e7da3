import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pollsApi, VOTER_PAGE_SIZE } from '../../../api/polls.api';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { usePageLoader } from '../../../hooks/usePageLoader';
import { useSubscription } from '../../../hooks/useSubscription';
import { createStyles } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { formatPollOption } from '../../../utils/pollDates';
import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Icon } from '../../common/Icon';
import { InlineError } from '../../common/InlineError';
import { Spinner } from '../../common/Spinner';
import { AvatarStack } from '../../members/AvatarStack';
import { MemberRow } from '../../members/MemberRow';
import type { PollSource } from './usePoll';

interface OptionVotersProps {
  documentPath: string;
  optionIndex: number;
  label: string;
  /** From the tally, which lags behind the list. */
  voteCount: number;
  onSelect: (memberId: string) => void;
}

function OptionVoters({
  label,
  voteCount,
  onSelect,
  ...argument
}: OptionVotersProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const result = useSubscription(pollsApi.endpoints.listVotes, argument);
  const { value: votes, maxCount = VOTER_PAGE_SIZE, queryId } = result;
  const loadMore = usePageLoader(queryId, 'older');
  const hasMore = votes?.length === maxCount;
  const count = votes && !hasMore && !result.isStale ? votes.length : voteCount;
  return (
    <View role="group" aria-label={label}>
      <View style={styles.heading}>
        <AppText weight="semibold" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t('polls.voteCount', { count, formattedCount: formatCount(count) })}
        </AppText>
        {result.isLoading && <Spinner />}
      </View>
      <InlineError error={result.error} onRetry={result.retry} />
      {votes?.map(({ memberId }) => (
        <MemberRow key={memberId} memberId={memberId} onPress={() => onSelect(memberId)} />
      ))}
      {hasMore && queryId !== undefined && (
        <Button variant="text" label={t('polls.voters.showMore')} onPress={loadMore} />
      )}
    </View>
  );
}

/** The number of voters. Unless the poll is anonymous, it opens their names by option. */
export function PollVoters({ poll, content, documentPath }: PollSource): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { showActionSheet } = useDialogs();
  if (!content.pollTally?.voterCount) return null;
  const { voteCounts, voterCount: count, sampleVoterIds } = content.pollTally;
  const countText = (
    <AppText
      variant="small"
      weight="semibold"
      color={poll.isAnonymous ? 'textSecondary' : 'primaryText'}
      style={styles.count}
    >
      {t('polls.voterCount', { count, formattedCount: formatCount(count) })}
    </AppText>
  );
  if (poll.isAnonymous) return countText;

  const renderVoters = (close: () => void): ReactElement[] =>
    poll.options.map((option, index) => (
      <OptionVoters
        key={option}
        documentPath={documentPath}
        optionIndex={index}
        label={formatPollOption(poll, option)}
        voteCount={voteCounts[index] ?? 0}
        onSelect={(memberId) => {
          close();
          navigation.navigate('MemberProfile', { memberId });
        }}
      />
    ));
  return (
    <AppPressable
      onPress={() =>
        showActionSheet({ title: t('polls.voters.title'), header: renderVoters, actions: [] })
      }
      style={styles.button}
    >
      <AvatarStack memberIds={sampleVoterIds} />
      {countText}
      <Icon name="chevron-forward" size="sm" color="primaryText" />
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  count: { flexShrink: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.field,
  },
  label: { flex: 1 },
}));
