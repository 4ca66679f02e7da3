import type { FilledField } from '@clubroom/domain';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { createStyles } from '../../theme';
import { ProfileHeader } from './ProfileHeader';

const SCROLL_THROTTLE_MS = 50;

interface ProfileLayoutProps extends Pick<ScrollViewProps, 'onScroll'> {
  memberId: string;
  filledFields: FilledField[];
  /** The control below the name. */
  action: ReactNode;
  children: ReactNode;
}

export function ProfileLayout({
  memberId,
  filledFields,
  action,
  onScroll,
  children,
}: ProfileLayoutProps): ReactElement {
  const styles = useStyles();
  // A bounce would separate the banner from the screen header.
  return (
    <ScrollView bounces={false} onScroll={onScroll} scrollEventThrottle={SCROLL_THROTTLE_MS}>
      <ProfileHeader memberId={memberId} filledFields={filledFields}>
        {action}
      </ProfileHeader>
      <View style={styles.sections}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  sections: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    gap: spacing.md,
    padding: spacing.md,
  },
}));
