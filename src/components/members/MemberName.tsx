import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useMemberSummary } from '../../hooks/members/useMemberSummary';
import { createStyles } from '../../theme';
import { AppText, type AppTextProps } from '../common/AppText';
import { HighlightedText } from '../search/HighlightedText';
import { MemberBadges } from './MemberBadges';

interface MemberNameProps extends Pick<AppTextProps, 'variant' | 'color'> {
  memberId: string;
  /** Highlights the matches in the name. */
  query?: string;
  /** Further tags, after the badges. */
  children?: ReactNode;
}

export function MemberName({
  memberId,
  query = '',
  children,
  ...textProps
}: MemberNameProps): ReactElement {
  const styles = useStyles();
  const { displayName, badges } = useMemberSummary(memberId);
  return (
    <View style={styles.line}>
      <AppText weight="semibold" numberOfLines={1} {...textProps} style={styles.name}>
        <HighlightedText text={displayName} query={query} />
      </AppText>
      <MemberBadges badges={badges} />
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
  name: { flexShrink: 1 },
}));
