import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AlertText } from '../../../components/common/AlertText';
import { Checkbox } from '../../../components/common/Checkbox';
import { LegalLinks } from '../../../components/members/LegalLinks';
import type { ProfileForm } from '../../../hooks/members/useProfileForm';

export function TermsField({ control }: Pick<ProfileForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value: isChecked, onChange },
    fieldState: { invalid: isInvalid },
  } = useController({ control, name: 'hasAcceptedTerms' });

  return (
    <View>
      <Checkbox
        label={t('members.setup.acceptTerms')}
        isChecked={isChecked}
        isInvalid={isInvalid}
        onChange={onChange}
      />
      {isInvalid && (
        <AlertText variant="small" color="danger">
          {t('errors.terms_not_accepted')}
        </AlertText>
      )}
      <LegalLinks />
    </View>
  );
}
