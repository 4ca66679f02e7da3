import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFrameProps {
  /** The placeholder and the accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

interface SearchFieldProps extends SearchFrameProps, Omit<AppTextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Icon name="search" size="md" color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          size="md"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

/** Looks like a `SearchField` and opens a search screen. */
export function SearchButton({
  label,
  style,
  onPress,
}: SearchFrameProps & { onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable onPress={onPress} style={[styles.frame, style]}>
      <Icon name="search" size="md" color="textSecondary" />
      <AppText
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.field,
  },
  label: { flex: 1, marginRight: spacing.md },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget, padding: 0 },
}));
