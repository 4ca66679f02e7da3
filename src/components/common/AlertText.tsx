import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText, type AppTextProps } from './AppText';

/** Reads `message` out when it appears or changes. Only a browser does that for `role="alert"`. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

export function AlertText(props: AppTextProps & { children: string }): ReactElement {
  useAnnouncement(props.children);
  return <AppText role="alert" {...props} />;
}
