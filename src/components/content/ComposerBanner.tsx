import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDisplayText } from '../../hooks/content/useMentions';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../theme';
import type { IconName } from '../../types/icon';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

interface ComposerBannerProps {
  icon: IconName;
  title: string;
  text: string;
  cancelLabel: string;
  onCancel: () => void;
}

export function ComposerBanner({
  icon,
  title,
  text,
  cancelLabel,
  onCancel,
}: ComposerBannerProps): ReactElement {
  const styles = useStyles();
  const displayText = useDisplayText(text);
  return (
    <View style={styles.banner}>
      <Icon name={icon} color="primaryText" />
      <View style={styles.bannerText}>
        <AppText
          variant="caption"
          weight="semibold"
          color="primaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText variant="small" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {displayText}
        </AppText>
      </View>
      <IconButton icon="close" label={cancelLabel} onPress={onCancel} />
    </View>
  );
}

interface ReplyBannerProps extends Pick<ComposerBannerProps, 'text' | 'onCancel'> {
  /** Null if the quoted content is unknown or hidden. */
  author: { name: string; isOwn: boolean } | null;
}

export function ReplyBanner({ author, ...bannerProps }: ReplyBannerProps): ReactElement {
  const { t } = useTranslation();
  const titleKey = author?.isOwn ? 'replyingToSelf' : 'replyingTo';
  return (
    <ComposerBanner
      {...bannerProps}
      icon="arrow-undo-outline"
      title={
        author
          ? t(`messages.composer.${titleKey}`, { name: author.name })
          : t('messages.menu.reply')
      }
      cancelLabel={t('messages.composer.cancelReply')}
    />
  );
}

const useStyles = createStyles(({ borderWidths, colors, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg + spacing.xxs,
    paddingRight: spacing.sm,
  },
  bannerText: {
    flex: 1,
    paddingLeft: spacing.sm,
    borderLeftWidth: borderWidths.indicator,
    borderColor: colors.primaryText,
  },
}));
