import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsSplitLayout } from '../../hooks/useIsSplitLayout';
import { createStyles, useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { AppLogo } from './AppLogo';

interface AuthLayoutProps {
  title: string;
  children: ReactNode;
}

/** The logo on the brand colour, with a sheet below it or, in the split layout, a card beside it. */
export function AuthLayout({ title, children }: AuthLayoutProps): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { sizes, spacing } = useTheme();
  const isSplit = useIsSplitLayout();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <KeyboardAwareScrollView
        // Keeps the submit button visible too: the number pad on iOS has no return key.
        bottomOffset={sizes.control + 2 * spacing.xl}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isSplit && styles.splitContent]}
      >
        <View style={isSplit ? styles.splitLogo : styles.content}>
          <AppLogo />
        </View>
        <View style={[styles.sheet, isSplit ? styles.card : { paddingBottom: bottom }]}>
          <View style={styles.form}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {children}
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles(({ borderWidths, colors, isDark, radii, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  content: { flexGrow: 1 },
  splitContent: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  splitLogo: { flex: 1, maxWidth: sizes.signInCardMaxWidth },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    // The dark surface has almost the luminance of the dark header.
    boxShadow: isDark ? `0 0 0 ${borderWidths.thin}px ${colors.muted}` : undefined,
  },
  card: { flex: 1, maxWidth: sizes.signInCardMaxWidth, borderRadius: radii.sheet },
  form: { gap: spacing.md, padding: spacing.xl },
}));
