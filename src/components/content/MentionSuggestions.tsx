import type { Group } from '@clubroom/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useBlockedMemberIds } from '../../hooks/chats/useBlockedMemberIds';
import { useGroup } from '../../hooks/groups/useGroup';
import { useGroupMemberList } from '../../hooks/groups/useGroupMemberList';
import { useMemberSearch } from '../../hooks/members/useMemberSearch';
import { useMemberId } from '../../hooks/useAccount';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { createStyles } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { MemberAvatar } from '../members/MemberAvatar';
import { MemberName } from '../members/MemberName';

const MAX_SUGGESTION_COUNT = 20;
/** The half row shows that the list scrolls. */
const VISIBLE_ROW_COUNT = 3.5;

interface SuggestionProps {
  query: string;
  onSelect: (memberId: string) => void;
}

/** Beside a landscape keyboard there is room for one line, so the list is horizontal there. */
function SuggestionList({
  memberIds,
  query,
  onSelect,
}: SuggestionProps & { memberIds: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompactHeight = useIsCompactHeight();
  const excludedIds = [useMemberId(), ...useBlockedMemberIds()];
  const members = useMemberSearch(query, { memberIds, excludedIds });
  if (members.length === 0) return null;
  return (
    <ScrollView
      role="group"
      accessibilityLabel={t('messages.mentions.suggestions')}
      horizontal={isCompactHeight}
      keyboardShouldPersistTaps="always"
      style={styles.list}
    >
      {members.slice(0, MAX_SUGGESTION_COUNT).map(({ id, displayName }) => (
        <AppPressable
          key={id}
          aria-label={t('messages.mentions.mention', { name: displayName })}
          feedback="highlight"
          onPress={() => onSelect(id)}
          style={styles.row}
        >
          <MemberAvatar memberId={id} size="xs" />
          <MemberName memberId={id} query={query} />
        </AppPressable>
      ))}
    </ScrollView>
  );
}

function GroupSuggestions({ group, ...props }: SuggestionProps & { group: Group }): ReactElement {
  const items = useGroupMemberList(group, props.query, false).value ?? [];
  const memberIds = items.flatMap((item) => (typeof item === 'string' ? [] : item.memberId));
  return <SuggestionList memberIds={memberIds} {...props} />;
}

interface MentionSuggestionsProps extends SuggestionProps {
  /** Those who can read the content. */
  audience: { memberIds: readonly string[] } | { groupId: string };
}

export function MentionSuggestions({ audience, ...props }: MentionSuggestionsProps): ReactNode {
  const group = useGroup('groupId' in audience ? audience.groupId : null).value;
  if ('memberIds' in audience) return <SuggestionList memberIds={audience.memberIds} {...props} />;
  return group && <GroupSuggestions group={group} {...props} />;
}

const useStyles = createStyles(({ borderWidths, colors, sizes, spacing }) => ({
  list: {
    flexGrow: 0,
    maxHeight: sizes.touchTarget * VISIBLE_ROW_COUNT,
    borderBottomWidth: borderWidths.thin,
    borderColor: colors.border,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
}));
