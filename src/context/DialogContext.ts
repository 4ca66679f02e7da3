import { createContext, type ReactNode } from 'react';
import type { View } from 'react-native';
import type { IconName } from '../types/icon';

export interface DialogOptions {
  title?: string;
  /** Cancels the dialog, as when its subject is deleted. */
  signal?: AbortSignal;
}

export interface ConfirmOptions extends DialogOptions {
  title: string;
  message?: string;
  /** Follows `message`. Rendered outside the navigator. */
  content?: ReactNode;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves one button, for a notice. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export interface SheetAction {
  label: string;
  description?: string;
  icon?: IconName;
  /** Defined for each option of a single choice, which then shows a radio mark. */
  isSelected?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  /** Disables the action offline and shows the reason. */
  requiresConnection?: boolean;
  /** Runs after the sheet has closed, so it may open another sheet or a system picker. */
  onPress: () => unknown;
}

export interface ActionSheetOptions extends DialogOptions {
  /** Rendered outside the navigator. A function receives `close`, for controls in the header. */
  header?: ReactNode | ((close: () => void) => ReactNode);
  actions: readonly SheetAction[];
}

export interface MenuOptions extends DialogOptions {
  /** The view that the menu opens at. It needs `collapsable={false}` if it draws nothing itself. */
  target: View | null;
  /** The edge of `target` that the menu lines up with. */
  alignment?: 'start' | 'end';
  /** Above `preview`, with its own background. Rendered outside the navigator. */
  header?: (close: () => void) => ReactNode;
  /** A copy of the target that takes no touches. Rendered outside the navigator. */
  preview?: ReactNode;
  actions: readonly SheetAction[];
}

export interface Dialogs {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  showActionSheet: (options: ActionSheetOptions) => void;
  showMenu: (options: MenuOptions) => void;
}

export const DialogContext = createContext<Dialogs | null>(null);
