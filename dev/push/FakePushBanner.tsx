import { darkColors } from '@clubroom/domain';
import { useSyncExternalStore, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { radii, shadows, sizes, spacing, typography } from '../../src/theme/scales';
import type { FakePush } from '../FakePush';

/** Stands in for the system's notification banner. */
export function FakePushBanner({ push }: { push: FakePush }): ReactElement | null {
  const notification = useSyncExternalStore(push.onPresentedChange, push.getPresented).at(-1);
  if (notification === undefined) return null;
  return (
    <View role="status" aria-label="Push notification" style={styles.banner}>
      <Pressable
        role="button"
        style={styles.content}
        onPress={() => push.openNotification(notification)}
      >
        <Text numberOfLines={1} style={styles.title}>
          {notification.title}
        </Text>
        <Text numberOfLines={2} style={styles.body}>
          {notification.body}
        </Text>
      </Pressable>
      <Pressable role="button" style={styles.clearButton} onPress={() => void push.dismissAll()}>
        <Text style={styles.body}>Clear</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + spacing.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    width: '94%',
    maxWidth: sizes.formMaxWidth,
    borderRadius: radii.bubble,
    backgroundColor: darkColors.field,
    boxShadow: shadows.floating,
  },
  content: { flex: 1, paddingVertical: spacing.md, paddingLeft: spacing.lg },
  clearButton: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  title: { ...typography.headline, color: darkColors.text },
  body: { ...typography.small, color: darkColors.text },
});
