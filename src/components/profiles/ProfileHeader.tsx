import { DEFAULT_FIELD_IDS, getPublishedLabel, type FilledField } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMemberSummary } from '../../hooks/members/useMemberSummary';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { createStyles, useTheme } from '../../theme';
import { formatJoinDate } from '../../utils/members/formatJoinDate';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { MemberAvatar } from '../members/MemberAvatar';
import { MemberBadges } from '../members/MemberBadges';
import { NewMemberTag } from '../members/NewMemberTag';

interface ProfileHeaderProps {
  memberId: string;
  filledFields: FilledField[];
  /** The main action. */
  children?: ReactNode;
}

export function ProfileHeader({
  memberId,
  filledFields,
  children,
}: ProfileHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const navigation = useAppNavigation();
  // Offline, the amber banner separates this view from the screen header.
  const extendsScreenHeader = useIsOnline();
  const nowMs = useNow();
  const member = useMemberSummary(memberId);
  const { displayName, photoUrl } = member;
  const isCompany = member.badges.includes('company');
  const avatar = (
    <MemberAvatar
      memberId={memberId}
      size={useIsCompactHeight() ? 'lg' : 'xl'}
      shape={isCompany ? 'square' : 'round'}
    />
  );
  const ringStyle = [styles.avatarRing, isCompany && styles.logoRing];
  const jobTitle = getPublishedLabel(filledFields, DEFAULT_FIELD_IDS.jobTitle);
  const company = getPublishedLabel(filledFields, DEFAULT_FIELD_IDS.company);
  const city = getPublishedLabel(filledFields, DEFAULT_FIELD_IDS.city);
  const headline =
    jobTitle && company ? t('profiles.headline', { jobTitle, company }) : (jobTitle ?? company);

  return (
    <View style={styles.header}>
      <View style={styles.avatarRow}>
        <View style={extendsScreenHeader ? styles.banner : styles.spacer} />
        {photoUrl === null ? (
          <View style={ringStyle}>{avatar}</View>
        ) : (
          <AppPressable
            aria-label={t('members.profile.viewPhoto', { name: displayName })}
            onPress={() =>
              navigation.navigate('PhotoViewer', {
                photos: [{ url: photoUrl }],
                title: displayName,
              })
            }
            style={ringStyle}
          >
            {avatar}
          </AppPressable>
        )}
      </View>
      <View style={styles.details}>
        <View style={styles.nameRow}>
          <AppText role="heading" variant="title" isCentered style={styles.text}>
            {displayName}
          </AppText>
          <View style={styles.tags}>
            <MemberBadges badges={member.badges} />
            <NewMemberTag joinedAt={member.joinedAt} nowMs={nowMs} />
          </View>
        </View>
        {!isCompany && !!headline && <AppText isCentered>{headline}</AppText>}
        <View style={styles.summary}>
          {!!city && !isLargeText && (
            <Icon name="location-outline" size="sm" color="textSecondary" />
          )}
          <AppText variant="small" color="textSecondary" isCentered style={styles.text}>
            {compact([city, formatJoinDate(member, nowMs)]).join(' · ')}
          </AppText>
        </View>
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
  logoRing: { borderRadius: radii.sheet + spacing.sm },
  details: {
    gap: spacing.xs,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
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
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  text: { flexShrink: 1, maxWidth: '100%' },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginBottom: spacing.sm,
  },
}));
