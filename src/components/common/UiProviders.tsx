import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useAppSelector } from '../../hooks/useAppStore';
import { i18n } from '../../i18n';
import { selectBrand } from '../../reducers/publicSettings.reducer';
import { ThemeProvider } from '../../theme';
import { DialogProvider } from './dialogs/DialogProvider';
import { OfflineAnnouncement } from './StatusBanner';
import { ToastHost } from './ToastHost';

/** The providers and overlays that the shared components need. */
export function UiProviders({ children }: PropsWithChildren): ReactElement {
  const brandColor = useAppSelector((state) => selectBrand(state)?.color);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider brandColor={brandColor}>
            <DialogProvider>{children}</DialogProvider>
            <ToastHost />
            <OfflineAnnouncement />
          </ThemeProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
