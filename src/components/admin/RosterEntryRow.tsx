import { compact } from 'es-toolkit/array/compact';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import type { RosterPerson } from '../../types/RosterPerson';
import { formatMembershipNumber } from '../../utils/admin/formatRosterFields';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { HighlightedText } from '../search/HighlightedText';
import { RosterEntryAvatar } from './RosterEntryAvatar';
import { RosterEntryTags } from './RosterEntryTags';

interface RosterEntryRowProps extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  person: RosterPerson;
  query?: string;
  hasStatusTag?: boolean;
}

export function RosterEntryRow({
  person,
  query = '',
  hasStatusTag,
  subtitle,
  ...rowProps
}: RosterEntryRowProps): ReactElement {
  const styles = useStyles();
  const { label, email, membershipNumber } = person;
  const details = compact([formatMembershipNumber(membershipNumber), email !== label && email]);
  return (
    <ListRow
      {...rowProps}
      leading={<RosterEntryAvatar person={person} />}
      title={
        <View style={styles.titleLine}>
          <AppText weight="semibold" numberOfLines={1} style={styles.label}>
            <HighlightedText text={label} query={query} isFuzzy />
          </AppText>
          <RosterEntryTags person={person} hasStatusTag={hasStatusTag} />
        </View>
      }
      subtitle={
        subtitle ??
        (details.length > 0 && (
          <AppText variant="small" color="textSecondary" numberOfLines={1}>
            <HighlightedText text={details.join(' · ')} query={query} />
          </AppText>
        ))
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
}));
