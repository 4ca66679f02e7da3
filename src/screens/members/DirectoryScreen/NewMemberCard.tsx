import { getDirectChannelId, type IndexedMember, type ProfileField } from '@clubroom/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../../components/common/AppPressable';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { MemberAvatar } from '../../../components/members/MemberAvatar';
import { MemberBadges } from '../../../components/members/MemberBadges';
import { HighlightedText } from '../../../components/search/HighlightedText';
import { DetailText } from '../../../components/profiles/DetailText';
import { useBlockedMemberIds } from '../../../hooks/chats/useBlockedMemberIds';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { useIsRouteSelected } from '../../../hooks/useIsRouteSelected';
import { prefillDraft } from '../../../store/outbox/draftStorage';
import { formatJoinDate } from '../../../utils/members/formatJoinDate';
import { getShortName } from '../../../utils/members/getShortName';
import { describeMember } from './describeMember';
import { useStyles } from './styles';
import { useCommonText } from './useCommonText';

interface NewMemberCardProps {
  member: IndexedMember;
  fields: ProfileField[];
  query: string;
  nowMs: number;
  sharedGroupCount: number | undefined;
}

export const NewMemberCard = memo(function NewMemberCard({
  member,
  fields,
  query,
  nowMs,
  sharedGroupCount,
}: NewMemberCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isCompactHeight = useIsCompactHeight();
  const ownId = useMemberId();
  const { entry } = member;
  const memberId = entry.id;
  const isBlocked = useBlockedMemberIds().has(memberId);
  const isSelected = useIsRouteSelected('MemberProfile', { memberId });
  const commonText = useCommonText(member, sharedGroupCount);
  const { nameQuery, details } = describeMember(member, fields, query);

  function openChatWithGreeting(): void {
    const channelId = getDirectChannelId(ownId, memberId);
    dispatch(prefillDraft(channelId, t('directory.greeting', { name: getShortName(entry) })));
    navigation.navigate('Conversation', { channelId });
  }

  return (
    <Card isPadded={false} isSelected={isSelected} style={styles.card}>
      <AppPressable
        aria-current={isSelected}
        accessibilityState={{ selected: isSelected }}
        onPress={() => navigation.navigate('MemberProfile', { memberId })}
        style={styles.cardProfile}
      >
        <MemberAvatar memberId={memberId} size={isCompactHeight ? 'md' : 'lg'} />
        <AppText weight="semibold" isCentered numberOfLines={2} style={styles.cardName}>
          <HighlightedText text={entry.displayName} query={nameQuery} isFuzzy />
        </AppText>
        {entry.badges.length > 0 && (
          <View style={styles.cardBadges}>
            <MemberBadges badges={entry.badges} />
          </View>
        )}
        {details.map((detail, index) => (
          <AppText
            key={index}
            variant="small"
            color="textSecondary"
            isCentered
            numberOfLines={detail.query === '' ? 1 : 2}
            style={styles.cardLine}
          >
            <DetailText details={[detail]} />
          </AppText>
        ))}
        <AppText
          variant="caption"
          color={commonText === null ? 'textSecondary' : 'primaryText'}
          isCentered
          numberOfLines={2}
          style={styles.cardNote}
        >
          {commonText ?? formatJoinDate(entry, nowMs)}
        </AppText>
      </AppPressable>
      {memberId === ownId ? (
        <Button
          variant="text"
          isCompact
          label={t('members.form.editTitle')}
          onPress={() => navigation.navigate('EditProfile')}
          style={styles.cardButton}
        />
      ) : (
        !isBlocked && (
          <Button
            variant="secondary"
            isCompact
            label={t('directory.sayHello')}
            aria-label={t('directory.sayHelloTo', { name: entry.displayName })}
            onPress={openChatWithGreeting}
            style={styles.cardButton}
          />
        )
      )}
    </Card>
  );
});
