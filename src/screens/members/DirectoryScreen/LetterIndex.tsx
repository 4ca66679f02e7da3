import { clamp } from 'es-toolkit/math/clamp';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../../components/common/AppText';
import { useTheme } from '../../../theme';
import type { DirectorySection } from './directoryItems';
import { useStyles } from './styles';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LetterIndexProps {
  sections: DirectorySection[];
  onSelect: (section: DirectorySection) => void;
}

/** One slider over all letters: a tap or a drag jumps. A short window labels only some of them. */
export function LetterIndex({ sections, onSelect }: LetterIndexProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { typography } = useTheme();
  const maxHeight = sections.length * typography.small.lineHeight;
  const [height, setHeight] = useState(maxHeight);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const letterHeight = height / sections.length;
  const labelStep = Math.ceil(typography.caption.fontSize / letterHeight);
  const selectedLetter = sections[selectedIndex]?.heading;

  function selectIndex(index: number): void {
    const clampedIndex = clamp(index, 0, sections.length - 1);
    const section = sections[clampedIndex];
    if (!section || (isDragging && clampedIndex === selectedIndex)) return;
    setSelectedIndex(clampedIndex);
    onSelect(section);
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ y }) => {
      selectIndex(Math.floor(y / letterHeight));
      setIsDragging(true);
    })
    .onUpdate(({ y }) => selectIndex(Math.floor(y / letterHeight)))
    .onFinalize(() => setIsDragging(false));

  return (
    <View style={styles.indexColumn}>
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          role="slider"
          aria-label={t('directory.letterIndex')}
          aria-valuemin={0}
          aria-valuemax={sections.length - 1}
          aria-valuenow={selectedIndex}
          aria-valuetext={selectedLetter}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          style={[styles.index, { maxHeight }]}
        >
          {sections.map(({ heading }, index) => (
            <View key={heading} style={styles.indexLetter}>
              {index % labelStep === 0 && (
                <AppText
                  variant="caption"
                  weight="semibold"
                  color="primaryText"
                  allowFontScaling={false}
                  style={styles.indexLabel}
                >
                  {heading}
                </AppText>
              )}
            </View>
          ))}
          {isDragging && (
            <View style={[styles.indexPreview, { top: (selectedIndex + 0.5) * letterHeight }]}>
              <AppText variant="title" color="onPrimary" allowFontScaling={false}>
                {selectedLetter}
              </AppText>
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}
