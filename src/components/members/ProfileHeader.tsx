import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMemberSummary } from '../../hooks/members/useMemberSummary';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsSplitLayout } from '../../hooks/useIsSplitLayout';
import { useNow } from '../../hooks/useNow';
import { createStyles } from '../../theme';
import { formatJoinDate } from '../../utils/members/formatJoinDate';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { MemberAvatar } from './MemberAvatar';
import { MemberBadges } from './MemberBadges';
import { NewMemberTag } from './NewMemberTag';

interface ProfileHeaderProps {
  memberId: string;
  /** The main action. */
  children?: ReactNode;
}

export function ProfileHeader({ memberId, children }: ProfileHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  // Offline, the amber banner separates this view from the screen header.
  const extendsScreenHeader = useIsOnline();
  const nowMs = useNow();
  const member = useMemberSummary(memberId);
  const { displayName, photoUrl } = member;
  const avatar = <MemberAvatar memberId={memberId} size={useIsSplitLayout() ? 'lg' : 'xl'} />;

  return (
    <View style={styles.header}>
      <View style={styles.avatarRow}>
        <View style={extendsScreenHeader ? styles.banner : styles.spacer} />
        {photoUrl === null ? (
          <View style={styles.avatarRing}>{avatar}</View>
        ) : (
          <AppPressable
            aria-label={t('members.profile.viewPhoto', { name: displayName })}
            onPress={() =>
              navigation.navigate('PhotoViewer', {
                photos: [{ url: photoUrl }],
                title: displayName,
              })
            }
            style={styles.avatarRing}
          >
            {avatar}
          </AppPressable>
        )}
      </View>
      <View style={styles.details}>
        <View style={styles.nameRow}>
          <AppText role="heading" variant="title" isCentered style={styles.name}>
            {displayName}
          </AppText>
          <MemberBadges badges={member.badges} />
          <NewMemberTag joinedAt={member.joinedAt} nowMs={nowMs} />
        </View>
        <AppText variant="small" color="textSecondary" isCentered style={styles.joinDate}>
          {formatJoinDate(member, nowMs)}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ borderWidths, colors, radii, sizes, spacing }) => ({
  header: {
    borderBottomWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  avatarRow: { alignItems: 'center' },
  banner: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: '50%',
    left: 0,
    backgroundColor: colors.header,
  },
  spacer: { height: spacing.md },
  avatarRing: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.surface },
  details: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
  },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  name: { flexShrink: 1, maxWidth: '100%' },
  joinDate: { marginTop: spacing.xs, marginBottom: spacing.md },
}));
