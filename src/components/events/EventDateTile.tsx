import { getEventDateRange, type EventSchedule } from '@clubroom/domain';
import moment from 'moment';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, MAX_BAR_FONT_SCALE, useTheme } from '../../theme';
import { isInCurrentYear } from '../../utils/events/formatEventTime';
import { AppText } from '../common/AppText';

interface EventDateTileProps {
  event: EventSchedule;
  isMuted: boolean;
}

export function EventDateTile({ event, isMuted }: EventDateTileProps): ReactElement {
  const styles = useStyles();
  const { background, foreground: color } = useTheme().tints[isMuted ? 'neutral' : 'brand'];
  const start = moment(getEventDateRange(event).firstDate);
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <AppText
        variant="caption"
        weight="semibold"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.month, { color }]}
      >
        {start.format('MMM')}
      </AppText>
      <AppText variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={{ color }}>
        {start.date()}
      </AppText>
      {!isInCurrentYear(start) && (
        <AppText
          variant="caption"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[styles.year, { color }]}
        >
          {start.year()}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  tile: {
    minWidth: sizes.row,
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    paddingBottom: 0,
    borderRadius: radii.card,
  },
  month: { textTransform: 'uppercase' },
  year: { paddingBottom: spacing.xs },
}));
