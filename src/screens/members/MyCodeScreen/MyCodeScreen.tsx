import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { Screen } from '../../../components/common/Screen';
import { MemberAvatar } from '../../../components/members/MemberAvatar';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { useProfileLink } from '../../../hooks/members/useProfileLink';
import { useMemberId } from '../../../hooks/useAccount';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { createStyles, useTheme } from '../../../theme';

const CODE_SIZE = 232;
/** ISO/IEC 18004 requires this blank margin, in modules. */
const QUIET_ZONE_SIZE = 4;

/** Black on white in both colour schemes, because not every scanner reads an inverted code. */
function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: rows, size } = encode(text, { ecc: 'M', border: QUIET_ZONE_SIZE });
  const path = rows
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg width={CODE_SIZE} height={CODE_SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={colors.mediaBackground} />
      </Svg>
    </View>
  );
}

export function MyCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompactHeight = useIsCompactHeight();
  const member = useMemberSummary(useMemberId());
  const { url, shareLink } = useProfileLink(member);

  return (
    <Screen title={t('profiles.code.title')}>
      <FormScrollView isVerticallyCentered>
        <Card style={[styles.card, isCompactHeight && styles.wideCard]}>
          <View style={[styles.identity, isCompactHeight && styles.wideIdentity]}>
            <MemberAvatar memberId={member.id} size="lg" />
            <AppText
              variant={isCompactHeight ? 'headline' : 'title'}
              isCentered
              style={styles.text}
            >
              {member.displayName}
            </AppText>
            <AppText variant="small" color="textSecondary" isCentered style={styles.text}>
              {t('profiles.code.hint')}
            </AppText>
          </View>
          <QrCode text={url} label={t('profiles.code.imageLabel')} />
        </Card>
        <Button
          label={t('members.profile.share')}
          icon="share-outline"
          variant="secondary"
          onPress={shareLink}
        />
      </FormScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
  wideCard: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  identity: { alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  wideIdentity: { flexGrow: 1, flexBasis: CODE_SIZE / 2 },
  text: { alignSelf: 'stretch' },
  code: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.onMedia },
}));
