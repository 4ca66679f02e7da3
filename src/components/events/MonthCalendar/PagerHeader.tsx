import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import { AppPressable } from '../../common/AppPressable';
import { StatusText } from '../../common/StatusText';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { useStyles } from './styles';

interface PagerHeaderProps {
  title: string;
  titleAction?: { label: string; onPress: () => void };
  previous: { label: string; disabled: boolean };
  next: { label: string; disabled: boolean };
  onStep: (step: -1 | 1) => void;
}

export function PagerHeader({
  title,
  titleAction,
  previous,
  next,
  onStep,
}: PagerHeaderProps): ReactElement {
  const styles = useStyles();
  const titleText = (
    <StatusText
      weight="semibold"

      isCentered
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={styles.shrink}
    >
      {title}
    </StatusText>
  );
  return (
    <View style={styles.header}>
      <IconButton
        {...previous}
        icon="chevron-back"
        color="primaryText"
        size="md"
        onPress={() => onStep(-1)}
      />
      {titleAction ? (
        <AppPressable
          aria-label={titleAction.label}
          onPress={titleAction.onPress}
          style={styles.title}
        >
          {titleText}
          <Icon name="chevron-down" size="sm" color="primaryText" />
        </AppPressable>
      ) : (
        <View style={styles.title}>{titleText}</View>
      )}
      <IconButton
        {...next}
        icon="chevron-forward"
        color="primaryText"
        size="md"
        onPress={() => onStep(1)}
      />
    </View>
  );
}
