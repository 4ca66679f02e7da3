import {
  appearanceSchema,
  brandColorSchema,
  MAX_ORGANIZATION_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  type Appearance,
} from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { appearanceApi } from '../../../api/appearance.api';
import { ActionBar } from '../../../components/common/ActionBar';
import { Button } from '../../../components/common/Button';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { FormTextField } from '../../../components/common/FormTextField';
import { InlineError } from '../../../components/common/InlineError';
import { useImageUri } from '../../../hooks/media/useImageUri';
import { usePictureUpload } from '../../../hooks/media/usePictureUpload';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useEditForm } from '../../../hooks/useEditForm';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { useLastDefined } from '../../../hooks/useLastDefined';
import { showToast } from '../../../utils/toast';
import { AppearancePreview } from './AppearancePreview';
import { ColorSwatches } from './ColorSwatches';
import { LogoField } from './LogoField';

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function AppearanceForm({ appearance }: { appearance: Appearance }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompactHeight = useIsCompactHeight();
  const [saveAppearance, { isLoading: isSaving }] = appearanceApi.useSaveAppearanceMutation();
  const { form, isDirty, error, submit } = useEditForm({
    schema: appearanceSchema,
    storedValues: appearanceSchema.parse(appearance),
    save: (values, baseline) => saveAppearance({ ...values, baseline }).unwrap(),
  });
  const { control } = form;
  const [name, colorCode, logoUrl] = useWatch({ control, name: ['name', 'color', 'logoUrl'] });
  const [isLogoPending, setIsLogoPending] = useState(false);
  const logoUpload = usePictureUpload({
    kind: 'logo',
    formKey: 'logo',
    hasValue: logoUrl !== null,
    onChange: (result) => form.setValue('logoUrl', result?.url ?? null, EDIT_OPTIONS),
    onPendingChange: setIsLogoPending,
  });
  const allowLeaving = useDiscardPrompt(isDirty || isLogoPending);
  const brand = {
    name,
    color: useLastDefined(brandColorSchema.safeParse(colorCode).data) ?? appearance.color,
    logoUri: useImageUri({ url: logoUrl, localUri: logoUpload.localUri }).uri ?? null,
  };

  function saveAndClose(): Promise<void> {
    return submit(() => {
      showToast(t('admin.appearance.saved'));
      allowLeaving();
      navigation.goBack();
    });
  }

  const footer = (
    <>
      <InlineError error={error} onRetry={saveAndClose} />
      <Button
        label={t('common.save')}
        disabled={!isDirty || isLogoPending}
        isLoading={isSaving}
        requiresConnection
        onPress={saveAndClose}
      />
    </>
  );

  return (
    <>
      <FormScrollView>
        <AppearancePreview brand={brand} />
        <ColorSwatches
          value={brand.color}
          onChange={(color) => form.setValue('color', color, EDIT_OPTIONS)}
        />
        <FormTextField
          control={control}
          name="color"
          label={t('admin.appearance.colorCode')}
          hint={t('admin.appearance.colorCodeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="name"
          label={t('admin.appearance.name')}
          maxLength={MAX_ORGANIZATION_NAME_LENGTH}
          autoCapitalize="words"
        />
        <LogoField brand={brand} upload={logoUpload} />
        <FormTextField
          control={control}
          name="welcomeText"
          label={t('admin.appearance.welcome')}
          placeholder={t('feed.welcome.defaultText')}
          hint={t('admin.appearance.welcomeHint')}
          maxLength={MAX_TEXT_LENGTH}
          multiline
        />
        {isCompactHeight && footer}
      </FormScrollView>
      {!isCompactHeight && <ActionBar>{footer}</ActionBar>}
    </>
  );
}
