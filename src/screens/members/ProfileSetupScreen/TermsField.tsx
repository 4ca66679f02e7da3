import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AlertText } from '../../../components/common/AlertText';
import { AppPressable } from '../../../components/common/AppPressable';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { LegalLinks } from '../../../components/members/LegalLinks';
import type { ProfileForm } from '../../../hooks/members/useProfileForm';
import { useStyles } from './styles';

export function TermsField({ control }: Pick<ProfileForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    field: { value: isChecked, onChange },
    fieldState: { invalid: isInvalid },
  } = useController({ control, name: 'hasAcceptedTerms' });

  return (
    <View>
      <AppPressable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.checkbox}
      >
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          color={isInvalid ? 'danger' : 'primaryText'}
        />
        <AppText variant="small" style={styles.checkboxLabel}>
          {t('members.setup.acceptTerms')}
        </AppText>
      </AppPressable>
      {isInvalid && (
        <AlertText variant="small" color="danger">
          {t('errors.terms_not_accepted')}
        </AlertText>
      )}
      <LegalLinks />
    </View>
  );
}
