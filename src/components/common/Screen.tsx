import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenFrameContext } from '../../context/ScreenContext';
import { useIsSplitLayout } from '../../hooks/useIsSplitLayout';
import { createStyles, useTheme } from '../../theme';
import { CoverHeader, type CoverOptions } from './coverHeader/CoverHeader';
import { FloatingButton } from './FloatingButton';
import type { IconAction } from './IconButton';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { StatusBanner } from './StatusBanner';

interface ScreenLayoutProps extends ScreenHeaderProps {
  /** `background` under cards, `surface` under rows and forms, `mediaBackground` for viewers. */
  background?: 'background' | 'surface' | 'mediaBackground';
  /** A floating button, which moves into the header in the split layout. */
  primaryAction?: IconAction;
  /** Its content is an `AppList`, an `AsyncContent` or a `CoverScrollView`. */
  cover?: CoverOptions;
  offlineMessage?: string;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  background = 'background',
  primaryAction,
  cover,
  offlineMessage,
  footer,
  children,
  actions = [],
  onBack,
  ...headerProps
}: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isSplit = useIsSplitLayout();
  const { edges, goBack } = useContext(ScreenFrameContext);
  const sideInsets = {
    paddingLeft: edges.left ? insets.left : 0,
    paddingRight: edges.right ? insets.right : 0,
  };
  const headerColor = colors[background === 'mediaBackground' ? background : 'header'];
  const bar = {
    ...headerProps,
    actions: primaryAction && isSplit ? [primaryAction, ...actions] : actions,
    onBack: onBack === undefined ? goBack : onBack,
  };
  const banner = <StatusBanner message={offlineMessage} />;
  const content = (
    <View style={[styles.fill, sideInsets, { backgroundColor: colors[background] }]}>
      <View style={styles.fill}>
        {children}
        {primaryAction && !isSplit && <FloatingButton {...primaryAction} />}
      </View>
    </View>
  );

  // The bottom inset is outside KeyboardAvoidingView, so the keyboard covers it and leaves no gap.
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors[footer ? 'surface' : background],
          paddingBottom: edges.bottom ? insets.bottom : 0,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {cover ? (
          <CoverHeader {...cover} bar={bar} sideInsets={sideInsets} banner={banner}>
            {content}
          </CoverHeader>
        ) : (
          <>
            <View style={[sideInsets, { paddingTop: insets.top, backgroundColor: headerColor }]}>
              <ScreenHeader {...bar} />
            </View>
            {banner}
            {content}
          </>
        )}
        <View style={sideInsets}>{footer}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(() => ({ fill: { flex: 1 } }));
