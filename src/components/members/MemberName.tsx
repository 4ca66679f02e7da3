import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useMemberSummary } from '../../hooks/members/useMemberSummary';
import { createStyles } from '../../theme';
import { AppText, type AppTextProps } from '../common/AppText';
import { HighlightedText } from '../search/HighlightedText';
import { MemberBadges } from './MemberBadges';

/** The approximate width of a labelled badge, in characters of the name. */
const BADGE_LENGTH = 11;

interface MemberNameProps extends Pick<AppTextProps, 'variant' | 'color'> {
  memberId: string;
  /** Highlights the matches in the name. */
  query?: string;
  /** Keeps the tags beside the name. Beyond this many characters in all, badges become icons. */
  lineLength?: number;
  /** Further tags, after the badges. */
  children?: ReactNode;
}

export function MemberName({
  memberId,
  query = '',
  lineLength,
  children,
  ...textProps
}: MemberNameProps): ReactElement {
  const styles = useStyles();
  const { displayName, badges } = useMemberSummary(memberId);
  const isSingleLine = lineLength !== undefined;
  const isIconOnly = isSingleLine && displayName.length + badges.length * BADGE_LENGTH > lineLength;
  return (
    <View style={[styles.line, isSingleLine && styles.singleLine]}>
      <AppText weight="semibold" numberOfLines={1} {...textProps} style={styles.name}>
        <HighlightedText text={displayName} query={query} isFuzzy />
      </AppText>
      <MemberBadges badges={badges} isIconOnly={isIconOnly} />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // Tags move to the next line before they would shorten the name.
  line: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  singleLine: { flexWrap: 'nowrap' },
  name: { flexShrink: 1 },
}));
