import { listActiveFields, MAX_PROFILE_FIELD_COUNT, type ProfileField } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { profilesApi } from '../../../api/profiles.api';
import { AppText } from '../../../components/common/AppText';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Button } from '../../../components/common/Button';
import { CardSection } from '../../../components/common/CardSection';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { FIELD_TYPE_ICONS } from '../../../constants/icons';
import { useProfileFields } from '../../../hooks/members/useProfileFields';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { showErrorToast } from '../../../utils/toast';

function describeField(t: TFunction, { type, editor, visibility }: ProfileField): string {
  return compact([
    t(`profiles.fields.types.${type}.label`),
    editor === 'admins' && t('profiles.fields.adminEdited'),
    visibility === 'admins' && t('profiles.fields.private'),
  ]).join(' · ');
}

function ActiveFields({ fields }: { fields: ProfileField[] }): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [orderFields, { isLoading, originalArgs }] = profilesApi.useOrderProfileFieldsMutation();
  const pendingIds = isLoading ? originalArgs?.fieldIds : undefined;
  const orderedFields = pendingIds ? sortBy(fields, [({ id }) => pendingIds.indexOf(id)]) : fields;

  function moveField(fieldId: string, index: number): Promise<unknown> {
    const fieldIds = fields.map(({ id }) => id).filter((id) => id !== fieldId);
    fieldIds.splice(index, 0, fieldId);
    return orderFields({ fieldIds }).unwrap().catch(showErrorToast);
  }

  return orderedFields.map((field, index) => (
    <ListRow
      key={field.id}
      icon={FIELD_TYPE_ICONS[field.type]}
      title={field.label}
      subtitle={describeField(t, field)}
      onPress={() => navigation.navigate('ProfileFieldForm', { fieldId: field.id })}
      action={(['up', 'down'] as const).map((direction) => {
        const targetIndex = direction === 'up' ? index - 1 : index + 1;
        return (
          <IconButton
            key={direction}
            icon={`arrow-${direction}`}
            size="md"
            label={t(`profiles.fields.move.${direction}`, { label: field.label })}
            disabled={isLoading || fields[targetIndex] === undefined}
            requiresConnection
            onPress={() => moveField(field.id, targetIndex)}
          />
        );
      })}
    />
  ));
}

function RetiredFieldRow({ field }: { field: ProfileField }): ReactElement {
  const { t } = useTranslation();
  const [setRetired, { isLoading }] = profilesApi.useSetProfileFieldRetiredMutation();
  return (
    <ListRow
      icon={FIELD_TYPE_ICONS[field.type]}
      title={field.label}
      subtitle={describeField(t, field)}
      button={{
        label: t('profiles.fields.restore'),
        'aria-label': t('profiles.fields.restoreField', { label: field.label }),
        isLoading,
        requiresConnection: true,
        onPress: () =>
          setRetired({ fieldId: field.id, isRetired: false }).unwrap().catch(showErrorToast),
      }}
    />
  );
}

export function ProfileFieldsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const result = useProfileFields();
  const activeFields = listActiveFields(result.value ?? []);
  const retiredFields = (result.value ?? []).filter(({ isRetired }) => isRetired);

  return (
    <Screen title={t('profiles.fields.title')}>
      <AsyncContent result={result}>
        {() => (
          <FormScrollView>
            <AppText color="textSecondary">{t('profiles.fields.introduction')}</AppText>
            {activeFields.length > 0 && (
              <CardSection
                title={t('profiles.fields.active', {
                  count: activeFields.length,
                  maxCount: MAX_PROFILE_FIELD_COUNT,
                })}
                isPadded={false}
              >
                <ActiveFields fields={activeFields} />
              </CardSection>
            )}
            {activeFields.length < MAX_PROFILE_FIELD_COUNT ? (
              <Button
                label={t('profiles.fields.add')}
                icon="add"
                onPress={() => navigation.navigate('ProfileFieldForm', {})}
              />
            ) : (
              <Notice message={t('errors.too_many_fields')} />
            )}
            {retiredFields.length > 0 && (
              <CardSection title={t('profiles.fields.retired')} isPadded={false}>
                {retiredFields.map((field) => (
                  <RetiredFieldRow key={field.id} field={field} />
                ))}
              </CardSection>
            )}
          </FormScrollView>
        )}
      </AsyncContent>
    </Screen>
  );
}
