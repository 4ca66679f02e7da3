import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../common/Button';

export function EditProfileButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('members.form.editTitle')}
      icon="create-outline"
      variant="secondary"
      onPress={() => navigation.navigate('EditProfile')}
    />
  );
}
