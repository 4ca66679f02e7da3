import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { IconButton, type IconAction } from './IconButton';

export interface ScreenHeaderProps {
  title?: string;
  /** Names the screen to a screen reader, where `title` does not. */
  accessibleTitle?: string;
  subtitle?: ReactNode;
  /** For the root screen of a tab. */
  hasLargeTitle?: boolean;
  /** Lets a title without a subtitle take two lines. */
  isTitleWrapped?: boolean;
  /** An avatar before the title. */
  leading?: ReactNode;
  /** Badges after the title. */
  titleAccessory?: ReactNode;
  onTitlePress?: () => void;
  actions?: readonly IconAction[];
  /** After the actions, such as a compact `header` button. */
  trailing?: ReactNode;
  /** Gives each button a backing. */
  isOverPicture?: boolean;
  /** Replaces the navigator's back action. Null hides the button. */
  onBack?: (() => void) | null;
}

export function ScreenHeader({
  title,
  accessibleTitle,
  subtitle,
  hasLargeTitle,
  isTitleWrapped,
  leading,
  titleAccessory,
  onTitlePress,
  actions = [],
  trailing,
  isOverPicture,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  const buttonStyle = isOverPicture && styles.backedButton;
  const heading = (
    <>
      {leading}
      <View style={styles.titles}>
        {!!title && (
          <View style={styles.titleRow}>
            <AppText
              role="heading"
              aria-label={accessibleTitle}
              variant={hasLargeTitle ? 'title' : 'headline'}
              color="onHeader"
              style={styles.title}
              {...lineProps}
              numberOfLines={isTitleWrapped ? 2 : 1}
            >
              {title}
            </AppText>
            {titleAccessory}
          </View>
        )}
        {!!subtitle && (
          <AppText variant="caption" color="onHeaderSecondary" {...lineProps}>
            {subtitle}
          </AppText>
        )}
      </View>
    </>
  );

  return (
    <View
      style={[
        styles.header,
        !onBack && styles.withoutBackButton,
        actions.length === 0 && !trailing && styles.withoutActions,
      ]}
    >
      {onBack && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          color="onHeader"
          onPress={onBack}
          style={buttonStyle}
        />
      )}
      {onTitlePress ? (
        <AppPressable onPress={onTitlePress} style={styles.heading}>
          {heading}
        </AppPressable>
      ) : (
        <View style={styles.heading}>{heading}</View>
      )}
      {actions.map((action) => (
        <IconButton key={action.label} {...action} color="onHeader" style={buttonStyle} />
      ))}
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  backedButton: { marginHorizontal: spacing.xs, backgroundColor: colors.scrim },
  withoutBackButton: { paddingLeft: spacing.lg },
  withoutActions: { paddingRight: spacing.lg },
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
}));
