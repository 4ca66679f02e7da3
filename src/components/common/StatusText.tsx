import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { AppText, type AppTextProps } from './AppText';

interface StatusTextProps extends AppTextProps {
  children: string;
  isAnnounced?: boolean;
}

/** Text that a screen reader reads out when it changes. */
export function StatusText({
  children,
  isAnnounced = true,
  ...textProps
}: StatusTextProps): ReactElement {
  const previousTextRef = useRef(children);
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios' && isAnnounced && children !== previousTextRef.current) {
      AccessibilityInfo.announceForAccessibility(children);
    }
    previousTextRef.current = children;
  }, [children, isAnnounced]);

  return (
    <AppText {...textProps} accessibilityLiveRegion={isAnnounced ? 'polite' : 'none'}>
      {children}
    </AppText>
  );
}
