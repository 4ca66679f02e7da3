import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import {
  getTrackKey,
  selectVoice,
  voicePaused,
  voicePlayRequested,
  voiceRateToggled,
  voiceSeeked,
  type VoiceTrack,
} from '../../../reducers/voice.reducer';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../../theme';
import { AlertText } from '../../common/AlertText';
import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Spinner } from '../../common/Spinner';
import type { AttachmentContextProps } from '../attachmentProps';
import { WaveformSlider } from './WaveformSlider';

type VoicePlayerProps = VoiceTrack & Omit<AttachmentContextProps, 'documentPath'>;

/** The controls of one voice message. The store plays it, so unmounting this does not stop it. */
export function VoicePlayer({
  attachment,
  documentPath,
  variant = 'card',
  onLongPress,
}: VoicePlayerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const track = { attachment, documentPath };
  const key = getTrackKey(track);
  const { isActive, isLoading, positionMs, rate, failure } = useAppSelector((state) => {
    const voice = selectVoice(state);
    const isActiveTrack = voice.activeTrack !== null && getTrackKey(voice.activeTrack) === key;
    return {
      isActive: isActiveTrack,
      isLoading: isActiveTrack && voice.isLoading,
      positionMs: voice.positionMsByKey[key] ?? 0,
      rate: voice.rate,
      failure: voice.failuresByKey[key],
    };
  }, shallowEqual);
  const isOnPrimary = variant === 'ownBubble';
  const isDraft = documentPath === undefined;
  const iconColor = isOnPrimary ? 'primary' : 'onPrimary';

  return (
    <View style={variant !== 'card' && styles.inBubble}>
      {variant === 'card' && !isDraft && (
        <AppText variant="small" weight="semibold">
          {t('media.kinds.voice')}
        </AppText>
      )}
      <View style={styles.controls}>
        <AppPressable
          aria-label={t(isActive ? 'media.voice.pause' : 'media.voice.play')}
          onPress={() => dispatch(isActive ? voicePaused() : voicePlayRequested(track))}
          onLongPress={onLongPress}
          style={styles.button}
        >
          <View style={[styles.playCircle, isOnPrimary && styles.playCircleOnPrimary]}>
            {isLoading ? (
              <Spinner color={iconColor} />
            ) : (
              <View style={!isActive && styles.playIcon}>
                <Icon name={isActive ? 'pause' : 'play'} size="md" color={iconColor} />
              </View>
            )}
          </View>
        </AppPressable>
        <WaveformSlider
          waveform={attachment.waveform ?? []}
          durationMs={attachment.durationMs ?? 0}
          positionMs={positionMs}
          isOnPrimary={isOnPrimary}
          onSeek={(targetMs) => dispatch(voiceSeeked({ key, positionMs: targetMs }))}
        />
        <AppPressable
          aria-label={t('media.voice.changeRate', { rate })}
          onPress={() => dispatch(voiceRateToggled())}
          onLongPress={onLongPress}
          style={styles.button}
        >
          <View
            style={[
              styles.ratePill,
              isOnPrimary && styles.ratePillOnPrimary,
              isDraft && styles.ratePillOnField,
            ]}
          >
            <AppText
              variant="caption"
              weight="semibold"
              color={isOnPrimary ? 'onPrimary' : 'primaryText'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {t('media.voice.rate', { rate })}
            </AppText>
          </View>
        </AppPressable>
      </View>
      {failure && (
        <AlertText variant="caption" color={isOnPrimary ? 'onPrimary' : 'danger'}>
          {t(`media.voice.failures.${failure}`)}
        </AlertText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ avatarSizes, colors, radii, sizes, spacing }) => ({
  // The touch targets are larger than what they show, which aligns with the text around them.
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: -spacing.xs,
  },
  inBubble: { marginBottom: -spacing.xs },
  button: { alignItems: 'center', justifyContent: 'center' },
  playCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: avatarSizes.sm,
    height: avatarSizes.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  playCircleOnPrimary: { backgroundColor: colors.onPrimary },
  playIcon: { marginLeft: spacing.xxs },
  ratePill: {
    alignItems: 'center',
    minWidth: sizes.touchTarget - spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  ratePillOnField: { backgroundColor: colors.surface },
  ratePillOnPrimary: { backgroundColor: colors.primaryInset },
}));
