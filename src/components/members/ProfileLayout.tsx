import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles } from '../../theme';
import { AboutSection } from './AboutSection';
import { ProfileHeader } from './ProfileHeader';

interface ProfileLayoutProps {
  memberId: string;
  /** The control below the name. */
  action: ReactNode;
  /** The sections below About. */
  children: ReactNode;
}

export function ProfileLayout({ memberId, action, children }: ProfileLayoutProps): ReactElement {
  const styles = useStyles();
  // A bounce would separate the indigo banner from the screen header.
  return (
    <ScrollView bounces={false}>
      <ProfileHeader memberId={memberId}>{action}</ProfileHeader>
      <View style={styles.sections}>
        <AboutSection memberId={memberId} />
        {children}
      </View>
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
