import {
  useEffect,
  useState,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { DialogModal, type DialogModalProps } from './dialogs/DialogModal';
import { SHEET_EXIT_DURATION_MS, SheetPanel, type SheetContentProps } from './dialogs/SheetPanel';

interface BottomSheetProps extends DialogModalProps, SheetContentProps {
  Container?: ComponentType<PropsWithChildren<DialogModalProps>>;
}

/**
 * The modal supplies the dialog role and the back button, and outlasts `isVisible` for the exit. A
 * timer ends it, because the library reports no end for a sheet that closes before its layout.
 */
export function BottomSheet({
  Container = DialogModal,
  onDismiss,
  ...panelProps
}: BottomSheetProps): ReactElement {
  const { isVisible, title, onClose } = panelProps;
  const isMotionReduced = useReducedMotion();
  const [wasVisible, setWasVisible] = useState(isVisible);
  const [isExiting, setIsExiting] = useState(false);
  const [openCount, setOpenCount] = useState(0);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    setIsExiting(!isVisible && !isMotionReduced);
    if (isVisible) setOpenCount(openCount + 1);
  }

  useEffect(() => {
    if (!isExiting) return;
    const timer = setTimeout(() => setIsExiting(false), SHEET_EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isExiting]);

  function closeSheet(): void {
    if (isVisible) onClose();
  }

  return (
    <Container
      isVisible={isVisible || isExiting}
      title={title}
      onClose={closeSheet}
      onDismiss={onDismiss}
    >
      <SheetPanel key={openCount} {...panelProps} onClose={closeSheet} />
    </Container>
  );
}
