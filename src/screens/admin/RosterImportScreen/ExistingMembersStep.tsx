import { NEW_MEMBER_PERIOD_DAYS } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { HeadingBlock } from '../../../components/common/HeadingBlock';
import { NavigationRow } from '../../../components/common/NavigationRow';
import { WizardStep } from './WizardStep';

interface ExistingMembersStepProps {
  /** The number of people whom the file adds without a join date. */
  count: number;
  onSelect: (areExistingMembers: boolean) => void;
  onBack: () => void;
}

export function ExistingMembersStep({
  count,
  onSelect,
  onBack,
}: ExistingMembersStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <WizardStep step="columns" onBack={onBack}>
      <FormScrollView>
        <HeadingBlock
          title={t('admin.rosterImport.undated.title', { count })}
          message={t('admin.rosterImport.undated.message', { count })}
        />
        <Card isPadded={false}>
          <NavigationRow
            icon="people-outline"
            title={t('admin.rosterImport.undated.existing', { count })}
            subtitle={t('admin.rosterImport.undated.existingHint')}
            onPress={() => onSelect(true)}
          />
          <NavigationRow
            icon="sparkles-outline"
            title={t('admin.rosterImport.undated.new')}
            subtitle={t('admin.rosterImport.undated.newHint', { dayCount: NEW_MEMBER_PERIOD_DAYS })}
            onPress={() => onSelect(false)}
          />
        </Card>
      </FormScrollView>
    </WizardStep>
  );
}
