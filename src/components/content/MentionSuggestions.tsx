import {
  EVERYONE_MENTION_ID,
  isGroupAdmin,
  normalizeSearchText,
  type Group,
} from '@clubroom/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useBlockedMemberIds } from '../../hooks/chats/useBlockedMemberIds';
import { useGroup } from '../../hooks/groups/useGroup';
import { useGroupMemberList } from '../../hooks/groups/useGroupMemberList';
import { useMemberSearch } from '../../hooks/members/useMemberSearch';
import { useAccount, useMemberId } from '../../hooks/useAccount';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { createStyles, useTheme } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { MemberAvatar } from '../members/MemberAvatar';
import { MemberName } from '../members/MemberName';

const MAX_SUGGESTION_COUNT = 20;
/** The half row shows that the list scrolls. */
const VISIBLE_ROW_COUNT = 3.5;

interface SuggestionProps {
  query: string;
  onSelect: (memberId: string) => void;
  /** Applies only to a group's admins. */
  canMentionEveryone?: boolean;
}

function EveryoneSuggestion({ onSelect }: Pick<SuggestionProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <AppPressable
      feedback="highlight"
      onPress={() => onSelect(EVERYONE_MENTION_ID)}
      style={styles.row}
    >
      <View style={styles.icon}>
        <Icon name="megaphone" size="md" color="primaryText" />
      </View>
      <AppText weight="semibold">{t('messages.mentions.everyoneLabel')}</AppText>
      {!isLargeText && (
        <AppText variant="small" color="textSecondary" numberOfLines={1} style={styles.hint}>
          {t('messages.mentions.everyoneHint')}
        </AppText>
      )}
    </AppPressable>
  );
}

/** Beside a landscape keyboard there is room for one line, so the list is horizontal there. */
function SuggestionList({
  memberIds,
  canMentionEveryone,
  query,
  onSelect,
}: SuggestionProps & { memberIds?: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompactHeight = useIsCompactHeight();
  const excludedIds = [useMemberId(), ...useBlockedMemberIds()];
  const members = useMemberSearch(query, { memberIds, excludedIds });
  const isEveryoneMatch =
    canMentionEveryone && t('messages.mentions.everyone').startsWith(normalizeSearchText(query));
  if (members.length === 0 && !isEveryoneMatch) return null;
  return (
    <ScrollView
      role="group"
      accessibilityLabel={t('messages.mentions.suggestions')}
      horizontal={isCompactHeight}
      keyboardShouldPersistTaps="always"
      style={styles.list}
    >
      {isEveryoneMatch && <EveryoneSuggestion onSelect={onSelect} />}
      {members.slice(0, MAX_SUGGESTION_COUNT).map(({ id }) => (
        <AppPressable key={id} feedback="highlight" onPress={() => onSelect(id)} style={styles.row}>
          <MemberAvatar memberId={id} size="xs" />
          <MemberName memberId={id} query={query} />
        </AppPressable>
      ))}
    </ScrollView>
  );
}

function GroupSuggestions({ group, ...props }: SuggestionProps & { group: Group }): ReactElement {
  const items = useGroupMemberList(group, props.query).value ?? [];
  const memberIds = items.flatMap((item) => (typeof item === 'string' ? [] : item.memberId));
  const isAdmin = isGroupAdmin(useAccount(), group.id);
  return (
    <SuggestionList
      memberIds={memberIds}
      {...props}
      canMentionEveryone={isAdmin && props.canMentionEveryone}
    />
  );
}

interface MentionSuggestionsProps extends SuggestionProps {
  /** Those who can read the content. A null `groupId` stands for all members. */
  audience: { memberIds: readonly string[] } | { groupId: string | null };
}

export function MentionSuggestions({ audience, ...props }: MentionSuggestionsProps): ReactNode {
  const groupId = 'groupId' in audience ? audience.groupId : null;
  const group = useGroup(groupId).value;
  if (groupId !== null) return group && <GroupSuggestions group={group} {...props} />;
  const memberIds = 'memberIds' in audience ? audience.memberIds : undefined;
  return <SuggestionList memberIds={memberIds} {...props} canMentionEveryone={false} />;
}

const useStyles = createStyles(({ avatarSizes, borderWidths, colors, sizes, spacing }) => ({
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
  icon: { alignItems: 'center', width: avatarSizes.xs },
  hint: { flexShrink: 1 },
}));
