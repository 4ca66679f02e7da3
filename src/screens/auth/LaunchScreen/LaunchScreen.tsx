import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppLogo } from '../../../components/auth/AppLogo';
import { Spinner } from '../../../components/common/Spinner';
import { useStyles } from './styles';

/** Follows the splash screen until the session and the account are known. */
export function LaunchScreen(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <AppLogo />
      <View style={styles.spinner}>
        <Spinner color="onHeader" />
      </View>
    </View>
  );
}
