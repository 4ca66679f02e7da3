import { onAuthStateChanged, type Auth } from 'firebase/auth';
import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { signInAsMember } from './signInAsMember';
import { TEST_LOGINS } from './testLogins';

/** Offers one-click sign-in above the sign-in screen. */
export function TestLoginBar({ auth }: { auth: Auth }): ReactNode {
  const [isSignedOut, setIsSignedOut] = useState(false);
  useEffect(
    () =>
      onAuthStateChanged(auth, (user) => {
        setIsSignedOut(user === null);
      }),
    [auth],
  );
  if (!isSignedOut) return null;

  return (
    <View role="toolbar" aria-label="Test logins" style={styles.bar}>
      {Object.values(TEST_LOGINS).map(({ id, role }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={`Test login: ${role}`}
          onPress={() => void signInAsMember(auth, id)}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <Text style={styles.caption}>Test login</Text>
          <Text style={styles.label}>{role}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 8,
    left: 8,
    right: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 4,
    pointerEvents: 'box-none',
  },
  button: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: 12,
    backgroundColor: '#FDECCF',
  },
  pressed: { opacity: 0.7 },
  caption: { fontSize: 10, color: '#6B3F00' },
  label: { fontSize: 12, fontWeight: '600', color: '#6B3F00' },
});
