import { MINUTE_MS } from '@clubroom/domain';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { SelectedRouteContext } from '../../context/ScreenContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useNow } from '../../hooks/useNow';
import { selectOutboxPausedUntil } from '../../reducers/outbox.reducer';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../theme';
import type { IconName } from '../../types/icon';
import { useAnnouncement } from './AlertText';
import { AppText } from './AppText';
import { Icon } from './Icon';

function Banner({ icon, message }: { icon: IconName; message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name={icon} size="sm" tint="amber" />
      <AppText variant="small" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

function PauseBanner({ pausedUntil }: { pausedUntil: number }): ReactElement {
  const { t } = useTranslation();
  const count = Math.max(Math.round((pausedUntil - useNow()) / MINUTE_MS), 1);
  return <Banner icon="time-outline" message={t('outbox.paused', { count })} />;
}

/** Shows why nothing is sent now: the device is offline, or the server has paused writing. */
export function StatusBanner({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const pausedUntil = useAppSelector(selectOutboxPausedUntil);
  // In the split layout, an open detail shows the banner for both panes.
  const isBesideDetail = useContext(SelectedRouteContext) !== null;
  if (!useIsScreenVisible() || isBesideDetail) return null;
  if (isOnline) return pausedUntil === null ? null : <PauseBanner pausedUntil={pausedUntil} />;
  return <Banner icon="cloud-offline-outline" message={message ?? t('common.offlineBanner')} />;
}

/** iOS has no live regions. Mounted once, because each screen's banner would repeat the message. */
export function OfflineAnnouncement(): null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  useAnnouncement(Platform.OS === 'ios' && !isOnline ? t('common.offlineBanner') : null);
  return null;
}

const useStyles = createStyles(({ spacing, tints }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    backgroundColor: tints.amber.background,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1, color: tints.amber.foreground },
}));
