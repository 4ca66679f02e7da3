import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { AppPressable, type AppPressableProps } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Entrance } from '../common/Entrance';
import { useStyles } from './styles';

interface ReactionPillProps extends Pick<AppPressableProps, 'onPress' | 'onLongPress'> {
  'aria-label': string;
  text: string;
  isOwn: boolean;
  isAnimated: boolean;
  isLarge?: boolean;
}

export function ReactionPill({
  text,
  isOwn,
  isAnimated,
  isLarge,
  ...pressableProps
}: ReactionPillProps): ReactElement {
  const styles = useStyles();
  const pill = (
    <View style={[styles.pill, isLarge && styles.largePill, isOwn && styles.selected]}>
      <AppText
        variant={isLarge ? 'small' : 'caption'}
        weight="semibold"
        color={isOwn ? 'primaryText' : 'text'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
  return (
    <AppPressable {...pressableProps} style={styles.pillTarget}>
      {isAnimated ? <Entrance effect="pop">{pill}</Entrance> : pill}
    </AppPressable>
  );
}
