import { getEventPhase, type OrganizationEvent } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppPressable } from '../../../components/common/AppPressable';
import { AppText } from '../../../components/common/AppText';
import { EventPhaseTag } from '../../../components/events/EventPhaseTag';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';
import { createStyles } from '../../../theme';

interface EventSummaryProps {
  event: OrganizationEvent;
  /** Disables the link, which is then out of view. */
  isCollapsed: boolean;
}

export function EventSummary({ event, isCollapsed }: EventSummaryProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const group = useGroup(event.groupId).value;
  const phase = getEventPhase(event, useNow());
  return (
    <View style={styles.summary}>
      {group && (
        <AppPressable
          role="link"
          disabled={isCollapsed}
          onPress={() => navigation.navigate('Group', { groupId: group.id })}
          style={styles.groupLink}
        >
          <AppText variant="small" weight="semibold" color="primaryText" numberOfLines={1}>
            {group.name}
          </AppText>
        </AppPressable>
      )}
      <View style={styles.title}>
        <AppText role="heading" variant="title">
          {event.title}
        </AppText>
        <EventPhaseTag phase={phase} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  summary: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    padding: spacing.lg,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  // The touch target extends into the padding and the title.
  groupLink: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '100%',
    marginTop: -spacing.lg,
    marginBottom: -spacing.sm,
  },
  title: { gap: spacing.xxs, pointerEvents: 'none' },
}));
