import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { createStyles, useTheme } from '../../theme';

export const QR_CODE_SIZE = 232;
/** ISO/IEC 18004 requires this blank margin, in modules. */
const QUIET_ZONE_SIZE = 4;

/** Black on white in both colour schemes, because not every scanner reads an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: rows, size } = encode(text, { ecc: 'M', border: QUIET_ZONE_SIZE });
  const path = rows
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg width={QR_CODE_SIZE} height={QR_CODE_SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={colors.mediaBackground} />
      </Svg>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  code: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.onMedia },
}));
