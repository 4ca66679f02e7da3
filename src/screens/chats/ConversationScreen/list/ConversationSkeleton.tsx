import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from './styles';

const BUBBLE_LAYOUTS = [
  { width: '64%', alignSelf: 'flex-start' },
  { width: '42%', alignSelf: 'flex-start' },
  { width: '56%', alignSelf: 'flex-end' },
  { width: '72%', alignSelf: 'flex-start' },
  { width: '38%', alignSelf: 'flex-end' },
  { width: '60%', alignSelf: 'flex-end' },
] as const;

export function ConversationSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {BUBBLE_LAYOUTS.map((layout) => (
        <View key={layout.width} style={[styles.skeletonBubble, layout]} />
      ))}
    </View>
  );
}
