import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createStyles } from '../../theme';
import { Button, type ButtonProps } from '../common/Button';
import { IconButton, type IconAction } from '../common/IconButton';

interface ProfileActionsProps {
  buttons: ButtonProps[];
  iconActions?: IconAction[];
}

/** The buttons below a profile's name. The round ones wrap to the next line together. */
export function ProfileActions({ buttons, iconActions = [] }: ProfileActionsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.wrapping]}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} style={styles.button} />
      ))}
      {iconActions.length > 0 && (
        <View style={styles.row}>
          {iconActions.map((action) => (
            <IconButton
              key={action.label}
              {...action}
              size="md"
              color="primaryText"
              style={styles.iconButton}
            />
          ))}
        </View>
      )}
    </View>
  );
}

export function OwnProfileActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ProfileActions
      buttons={[
        {
          label: t('members.form.editTitle'),
          icon: 'create-outline',
          variant: 'secondary',
          isCompact: true,
          onPress: () => navigation.navigate('EditProfile'),
        },
        {
          label: t('profiles.code.title'),
          icon: 'qr-code-outline',
          variant: 'secondary',
          isCompact: true,
          onPress: () => navigation.navigate('MyCode'),
        },
      ]}
    />
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  button: { flexGrow: 1, maxWidth: '100%' },
  iconButton: { width: sizes.control, height: sizes.control, backgroundColor: colors.primarySoft },
}));
