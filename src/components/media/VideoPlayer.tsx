import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { createStyles } from '../../theme';

interface VideoPlayerProps {
  uri: string;
  onError: () => void;
}

/** Plays `uri` with the system's controls, and pauses while its screen is hidden. */
export function VideoPlayer({ uri, onError }: VideoPlayerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const player = useVideoPlayer(uri);
  const isVisible = useIsScreenVisible();

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  useEffect(() => player.play(), [player]);
  useEffect(() => {
    if (!isVisible) player.pause();
  }, [isVisible, player]);

  return (
    <VideoView
      player={player}
      accessibilityLabel={t('media.kinds.video')}
      nativeControls
      playsInline
      contentFit="contain"
      style={styles.video}
    />
  );
}

const useStyles = createStyles(() => ({
  video: { position: 'absolute', width: '100%', height: '100%' },
}));
