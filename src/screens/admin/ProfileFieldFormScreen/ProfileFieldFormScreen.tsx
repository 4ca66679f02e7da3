import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Screen } from '../../../components/common/Screen';
import { useProfileFields } from '../../../hooks/members/useProfileFields';
import type { ScreenProps } from '../../../types/navigation';
import { FieldForm } from './FieldForm';

/** Without `fieldId`, it adds a field. */
export function ProfileFieldFormScreen({ route }: ScreenProps<{ fieldId?: string }>): ReactElement {
  const { t } = useTranslation();
  const { fieldId } = route.params;
  return (
    <Screen
      title={t(fieldId ? 'profiles.fields.editTitle' : 'profiles.fields.newTitle')}
      background="surface"
    >
      <AsyncContent result={useProfileFields()}>
        {(fields) => <FieldForm storedField={fields.find(({ id }) => id === fieldId)} />}
      </AsyncContent>
    </Screen>
  );
}
