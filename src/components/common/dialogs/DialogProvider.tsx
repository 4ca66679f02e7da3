import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ComponentProps,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState, Keyboard, Platform } from 'react-native';
import {
  DialogContext,
  type DialogOptions,
  type Dialogs,
  type SheetAction,
} from '../../../context/DialogContext';
import { showErrorToast } from '../../../utils/toast';
import { BottomSheet } from '../BottomSheet';
import { ActionList, type ActionHandlers } from './ActionList';
import { AnchoredMenu } from './AnchoredMenu';
import { Confirmation } from './Confirmation';
import { DialogModal } from './DialogModal';
import { ModalPresenceContext } from './ModalPresence';
import { SHEET_EXIT_DURATION_MS } from './SheetPanel';

interface Dialog {
  Container: typeof BottomSheet | typeof DialogModal;
  title?: string;
  content: ReactElement;
  cancel: () => void;
}

const WINDOW_FOCUS_TIMEOUT_MS = SHEET_EXIT_DURATION_MS + 500;

/**
 * An Android modal is a window of its own, and a window without the focus cannot show the keyboard.
 * The timeout covers a modal beneath this one, for which `AppState` reports no focus.
 */
function runAfterWindowFocus(callback: () => void): void {
  const subscription = AppState.addEventListener('focus', runCallback);
  const timer = setTimeout(runCallback, WINDOW_FOCUS_TIMEOUT_MS);
  function runCallback(): void {
    subscription.remove();
    clearTimeout(timer);
    callback();
  }
}

function ClosableSheet(props: ComponentProps<typeof BottomSheet>): ReactElement {
  return <BottomSheet {...props} hasCloseButton />;
}

/** Hosts every confirmation, action sheet and menu, one at a time. */
export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const onDismissRef = useRef<(() => void) | null>(null);
  const onReplaceRef = useRef<(() => void) | null>(null);
  const openModalCountRef = useRef(0);
  const isDeferredRef = useRef(false);

  const registerModal = useCallback(() => {
    openModalCountRef.current++;
    return () => {
      openModalCountRef.current--;
      if (openModalCountRef.current > 0 || !isDeferredRef.current) return;
      isDeferredRef.current = false;
      setIsVisible(true);
    };
  }, []);

  const dialogs = useMemo<Dialogs>(() => {
    /** Resolves with the value passed to `close`, or with undefined after a cancellation. */
    function openDialog<TResult>(
      Container: Dialog['Container'],
      { title, signal }: DialogOptions,
      renderContent: (closeDialog: (result?: TResult) => void) => ReactElement,
    ): Promise<TResult | undefined> {
      return new Promise((resolve) => {
        let result: TResult | undefined;
        const cancelDialog = (): void => closeDialog();
        function settleDialog(): void {
          signal?.removeEventListener('abort', cancelDialog);
          resolve(result);
        }
        function closeDialog(value?: TResult): void {
          result = value;
          setIsVisible(false);
          // Until the modal closes, no picker can open and no field can take the focus. Android has
          // no `onDismiss`.
          if (Platform.OS === 'android') runAfterWindowFocus(settleDialog);
          else if (isDeferredRef.current) settleDialog();
          else onDismissRef.current = settleDialog;
          isDeferredRef.current = false;
        }
        signal?.addEventListener('abort', cancelDialog);
        onReplaceRef.current?.();
        onReplaceRef.current = settleDialog;
        Keyboard.dismiss();
        setDialog({ Container, title, content: renderContent(closeDialog), cancel: cancelDialog });
        // iOS refuses a second modal, which React Native then treats as permanently presented.
        isDeferredRef.current = Platform.OS === 'ios' && openModalCountRef.current > 0;
        setIsVisible(!isDeferredRef.current);
      });
    }

    function openActions(
      Container: Dialog['Container'],
      options: DialogOptions,
      renderActions: (handlers: ActionHandlers) => ReactElement,
    ): void {
      openDialog<SheetAction>(Container, options, (closeDialog) =>
        renderActions({ onSelect: closeDialog, onClose: () => closeDialog() }),
      )
        .then((action) => action?.onPress())
        .catch(showErrorToast);
    }

    return {
      confirm: async (options) =>
        (await openDialog<boolean>(BottomSheet, options, (closeDialog) => (
          <Confirmation {...options} onResult={closeDialog} />
        ))) ?? false,
      showActionSheet: (options) =>
        openActions(
          options.actions.length > 0 ? BottomSheet : ClosableSheet,
          options,
          (handlers) => <ActionList {...options} {...handlers} />,
        ),
      showMenu: (options) =>
        openActions(DialogModal, options, (handlers) => (
          <AnchoredMenu {...options} {...handlers} />
        )),
    };
  }, []);

  return (
    <DialogContext value={dialogs}>
      <ModalPresenceContext value={registerModal}>{children}</ModalPresenceContext>
      {dialog && (
        <dialog.Container
          isVisible={isVisible}
          title={dialog.title}
          onClose={dialog.cancel}
          onDismiss={() => onDismissRef.current?.()}
        >
          {dialog.content}
        </dialog.Container>
      )}
    </DialogContext>
  );
}
