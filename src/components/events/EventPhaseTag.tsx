import type { EventPhase } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Tag } from '../common/Tag';

const TINTS = { inProgress: 'pink', ended: 'neutral', cancelled: 'red' } as const;

export function EventPhaseTag({ phase }: { phase: EventPhase }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (phase === 'upcoming') return null;
  return (
    <View style={styles.row}>
      <Tag label={t(`events.phases.${phase}`)} tint={TINTS[phase]} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', paddingTop: spacing.xxs },
}));
