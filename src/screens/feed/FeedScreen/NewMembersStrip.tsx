import { DAY_MS, HOUR_MS } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppPressable } from '../../../components/common/AppPressable';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { MemberAvatar } from '../../../components/members/MemberAvatar';
import { useNewMembers } from '../../../hooks/members/useNewMembers';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDismissal } from '../../../hooks/useDismissal';
import { useNow } from '../../../hooks/useNow';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../../theme';
import { getShortName } from '../../../utils/members/getShortName';
import { showErrorToast, showToast } from '../../../utils/toast';

const MAX_MEMBER_COUNT = 12;
/** In a large organization, the next new member would otherwise restore the strip within hours. */
const DISMISSAL_DURATION_MS = 7 * DAY_MS;

interface MemberStripProps {
  /** Lists the members who joined after this time (epoch ms). */
  sinceMs: number;
  onDismiss: () => void;
}

function MemberStrip({ sinceMs, onDismiss }: MemberStripProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const members = useNewMembers()
    .slice(0, MAX_MEMBER_COUNT)
    .filter(({ joinedAt }) => joinedAt > sinceMs);
  if (members.length === 0) return null;

  return (
    <View style={styles.strip}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            aria-level={2}
            weight="bold"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {t('directory.strip.title')}
          </AppText>
          <AppPressable
            role="link"
            onPress={() => navigation.navigate('Directory')}
            style={styles.link}
          >
            <AppText
              variant="small"
              weight="semibold"
              color="primaryText"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {t('directory.strip.openDirectory')}
            </AppText>
          </AppPressable>
        </View>
        <IconButton
          icon="close"
          size="md"
          label={t('directory.strip.dismiss')}
          onPress={onDismiss}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.members}
      >
        {members.map((member) => (
          <AppPressable
            key={member.id}
            role="link"
            aria-label={member.displayName}
            onPress={() => navigation.navigate('MemberProfile', { memberId: member.id })}
            style={styles.member}
          >
            <MemberAvatar memberId={member.id} size="lg" />
            <AppText
              variant="caption"
              isCentered
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.name}
            >
              {getShortName(member)}
            </AppText>
          </AppPressable>
        ))}
      </ScrollView>
    </View>
  );
}

/** After a dismissal, it returns only with members who have joined since. */
export function NewMembersStrip(): ReactElement | null {
  const { t } = useTranslation();
  const nowMs = useNow(HOUR_MS);
  const { dismissedAt, storeDismissal } = useDismissal('newMembers');
  if (dismissedAt === undefined || nowMs < dismissedAt + DISMISSAL_DURATION_MS) return null;

  const onUndo = (): void => void storeDismissal(dismissedAt).catch(showErrorToast);

  function dismissStrip(): void {
    storeDismissal(Date.now()).then(
      () => showToast(t('directory.strip.dismissed'), { onUndo }),
      showErrorToast,
    );
  }

  return <MemberStrip sinceMs={dismissedAt} onDismiss={dismissStrip} />;
}

const useStyles = createStyles(({ avatarSizes, sizes, spacing }) => ({
  strip: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    paddingTop: spacing.xs,
  },
  header: { flexDirection: 'row', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  link: { justifyContent: 'center' },
  members: { paddingHorizontal: spacing.md },
  member: { alignItems: 'center', gap: spacing.xs, width: avatarSizes.lg + spacing.sm },
  name: { alignSelf: 'stretch', paddingHorizontal: spacing.xxs },
}));
