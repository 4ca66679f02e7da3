import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { QR_CODE_SIZE, QrCode } from '../../../components/common/QrCode';
import { Screen } from '../../../components/common/Screen';
import { MemberAvatar } from '../../../components/members/MemberAvatar';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { useProfileLink } from '../../../hooks/members/useProfileLink';
import { useMemberId } from '../../../hooks/useAccount';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { createStyles } from '../../../theme';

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
          </View>
          <QrCode text={url} label={t('profiles.code.imageLabel')} />
        </Card>
        <AppText variant="small" color="textSecondary" isCentered>
          {t('profiles.code.hint')}
        </AppText>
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

const useStyles = createStyles(({ spacing }) => ({
  card: { alignItems: 'center', gap: spacing.md },
  wideCard: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  identity: { alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  wideIdentity: { flexGrow: 1, flexBasis: QR_CODE_SIZE / 2 },
  text: { alignSelf: 'stretch' },
}));
