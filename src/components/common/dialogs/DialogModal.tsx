import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { CoverHeaderContext } from '../../../context/CoverHeaderContext';
import { createStyles } from '../../../theme';
import { ModalPresence } from './ModalPresence';

export interface DialogModalProps {
  isVisible: boolean;
  title?: string;
  /** The member asks to close, as with the scrim or Android's back button. */
  onClose: () => void;
  /** The dialog has left the screen. Not called on Android. */
  onDismiss?: () => void;
}

/** The full-screen window of a sheet or menu. */
export function DialogModal({
  isVisible,
  title,
  onClose,
  onDismiss,
  children,
}: PropsWithChildren<DialogModalProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal
      visible={isVisible}
      accessibilityLabel={title ?? t('common.moreOptions')}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <ModalPresence />
      {/* On Android a modal lies outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        <CoverHeaderContext value={null}>{children}</CoverHeaderContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={t('common.close')}
      onPress={onPress}
      style={styles.scrim}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
