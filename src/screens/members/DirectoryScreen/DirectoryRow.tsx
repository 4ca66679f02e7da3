import {
  getDirectChannelId,
  isNewMember,
  type IndexedMember,
  type ProfileField,
} from '@clubroom/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { MemberRow } from '../../../components/members/MemberRow';
import { NewMemberTag } from '../../../components/members/NewMemberTag';
import { DetailText } from '../../../components/profiles/DetailText';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsRouteSelected } from '../../../hooks/useIsRouteSelected';
import { MAX_BAR_FONT_SCALE, useTheme } from '../../../theme';
import { formatJoinDate } from '../../../utils/members/formatJoinDate';
import { describeMember } from './describeMember';
import { useStyles } from './styles';

/** The approximate width of the New tag, in characters of the name. */
const NEW_TAG_LENGTH = 6;

interface DirectoryRowProps {
  member: IndexedMember;
  fields: ProfileField[];
  query: string;
  nowMs: number;
  /** The number of characters that fit on the name's line. */
  lineLength: number;
  isJoinDateCompact: boolean;
  style: StyleProp<ViewStyle>;
}

/**
 * Every row has the same height at any width. FlashList estimates unrendered rows from rendered
 * ones, so a taller row would move the list on a rotation or a jump.
 */
export const DirectoryRow = memo(function DirectoryRow({
  member,
  fields,
  query,
  nowMs,
  lineLength,
  isJoinDateCompact,
  style,
}: DirectoryRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const navigation = useAppNavigation();
  const ownId = useMemberId();
  const { entry } = member;
  const isSelected = useIsRouteSelected('MemberProfile', { memberId: entry.id });
  const isOwnRow = entry.id === ownId;
  const { nameQuery, details } = describeMember(member, fields, query);
  const newTag = <NewMemberTag joinedAt={entry.joinedAt} nowMs={nowMs} />;

  return (
    <MemberRow
      memberId={entry.id}
      query={nameQuery}
      lineLength={lineLength - (isNewMember(entry.joinedAt, nowMs) ? NEW_TAG_LENGTH : 0)}
      tags={!isLargeText && newTag}
      subtitle={
        <View style={styles.subtitleLine}>
          {isLargeText && newTag}
          <AppText
            variant="small"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.subtitle}
          >
            {isOwnRow && t('directory.ownPrefix')}
            {details.length > 0 ? (
              <DetailText details={details} />
            ) : (
              formatJoinDate(entry, nowMs, isJoinDateCompact ? 'compact' : undefined)
            )}
          </AppText>
        </View>
      }
      isSelected={isSelected}
      isDense={isLargeText}
      onPress={() => navigation.navigate('MemberProfile', { memberId: entry.id })}
      action={
        !isOwnRow && (
          <IconButton
            icon="chatbubble-outline"
            color="primaryText"
            label={t('directory.messageMember', { name: entry.displayName })}
            onPress={() =>
              navigation.navigate('Conversation', {
                channelId: getDirectChannelId(ownId, entry.id),
              })
            }
          />
        )
      }
      style={[isLargeText && styles.largeTextRow, style]}
    />
  );
});
