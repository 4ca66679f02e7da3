import { countCodePoints, MAX_TEXT_LENGTH } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { formatCount } from '../../utils/formatNumber';
import { StatusText } from './StatusText';

interface CharacterCounterProps {
  text: string;
  maxLength?: number;
}

export function CharacterCounter({
  text,
  maxLength = MAX_TEXT_LENGTH,
}: CharacterCounterProps): ReactElement {
  const { t } = useTranslation();
  const length = countCodePoints(text);
  const isOverLimit = length > maxLength;
  return (
    <StatusText
      variant="caption"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      weight={isOverLimit ? 'semibold' : 'regular'}
      color={isOverLimit ? 'danger' : 'textSecondary'}
      isAnnounced={isOverLimit}
    >
      {t('common.characterCount', {
        length: formatCount(length),
        maxLength: formatCount(maxLength),
      })}
    </StatusText>
  );
}
