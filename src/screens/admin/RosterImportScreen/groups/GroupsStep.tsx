import type { ImportGroup, ImportGroupOptions } from '@clubroom/domain';
import { partition } from 'es-toolkit/array/partition';
import { useState, type ReactElement } from 'react';
import { FormProvider, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../../components/common/ActionBar';
import { BottomSheet } from '../../../../components/common/BottomSheet';
import { Button } from '../../../../components/common/Button';
import { CardSection } from '../../../../components/common/CardSection';
import { FormScrollView } from '../../../../components/common/FormScrollView';
import { HeadingBlock } from '../../../../components/common/HeadingBlock';
import { InlineError } from '../../../../components/common/InlineError';
import { FirstAdminsField } from '../../../../components/groups/FirstAdminsField';
import { VisibilityField } from '../../../../components/groups/VisibilityField';
import { WizardStep } from '../WizardStep';
import { ImportGroupRow } from './ImportGroupRow';
import { RowAdminPicker } from './RowAdminPicker';

interface GroupsStepProps {
  groups: ImportGroup[];
  form: UseFormReturn<ImportGroupOptions>;
  error: unknown;
  isLoading: boolean;
  onContinue: () => Promise<void>;
  onBack: () => void;
}

export function GroupsStep({
  groups,
  form,
  error,
  isLoading,
  onContinue,
  onBack,
}: GroupsStepProps): ReactElement {
  const { t } = useTranslation();
  const [editedGroup, setEditedGroup] = useState<ImportGroup>();
  const skippedNames = useWatch({ control: form.control, name: 'skippedNames' });
  const [newGroups, existingGroups] = partition(groups, ({ status }) => status === 'new');
  const createdCount = newGroups.filter(({ name }) => !skippedNames.includes(name)).length;
  const closePicker = (): void => setEditedGroup(undefined);

  function renderSection(title: string, sectionGroups: ImportGroup[]): ReactElement | null {
    if (sectionGroups.length === 0) return null;
    return (
      <CardSection title={title} isPadded={false}>
        {sectionGroups.map((group) => (
          <ImportGroupRow
            key={group.name}
            group={group}
            onChooseAdmins={() => setEditedGroup(group)}
          />
        ))}
      </CardSection>
    );
  }

  return (
    <FormProvider {...form}>
      <WizardStep
        step="review"
        onBack={onBack}
        footer={
          <ActionBar>
            <InlineError error={error} />
            <Button
              label={t('assignments.step.continue', { count: createdCount })}
              isLoading={isLoading}
              requiresConnection
              onPress={onContinue}
            />
          </ActionBar>
        }
      >
        <FormScrollView>
          <HeadingBlock
            title={t('assignments.step.title')}
            message={t('assignments.step.message', { count: groups.length })}
          />
          {newGroups.length > 0 && (
            <>
              <VisibilityField label={t('assignments.step.visibility')} />
              <FirstAdminsField
                label={t('assignments.step.admins')}
                hint={t('assignments.step.adminsHint')}
              />
            </>
          )}
          {renderSection(t('assignments.step.newGroups'), newGroups)}
          {renderSection(t('assignments.step.existingGroups'), existingGroups)}
        </FormScrollView>
        <BottomSheet
          isVisible={editedGroup !== undefined}
          title={t('assignments.step.chooseRowAdmins', { name: editedGroup?.name ?? '' })}
          layout="fill"
          headerAction={{ label: t('common.done'), onPress: closePicker }}
          onClose={closePicker}
        >
          {editedGroup && <RowAdminPicker group={editedGroup} />}
        </BottomSheet>
      </WizardStep>
    </FormProvider>
  );
}
