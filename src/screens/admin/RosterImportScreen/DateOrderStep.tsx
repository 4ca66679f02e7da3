import { dateOrderSchema, type DateOrder, type RosterError } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { HeadingBlock } from '../../../components/common/HeadingBlock';
import { NavigationRow } from '../../../components/common/NavigationRow';
import { Skeleton } from '../../../components/common/Skeleton';
import { formatRosterError } from '../../../utils/admin/formatRosterFields';
import { WizardStep } from './WizardStep';

interface DateOrderStepProps {
  /** Undefined while the preview for the selected order loads. */
  ambiguousDate: RosterError | undefined;
  onSelect: (dateOrder: DateOrder) => void;
  onBack: () => void;
}

export function DateOrderStep({
  ambiguousDate,
  onSelect,
  onBack,
}: DateOrderStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <WizardStep step="columns" onBack={onBack}>
      {ambiguousDate ? (
        <FormScrollView>
          <HeadingBlock
            title={t('admin.rosterImport.dateOrder.question')}
            message={formatRosterError(ambiguousDate)}
          />
          <Card isPadded={false}>
            {dateOrderSchema.options.map((dateOrder) => (
              <NavigationRow
                key={dateOrder}
                icon="calendar-outline"
                title={t(`admin.rosterImport.dateOrder.${dateOrder}.label`)}
                subtitle={t(`admin.rosterImport.dateOrder.${dateOrder}.description`)}
                onPress={() => onSelect(dateOrder)}
              />
            ))}
          </Card>
        </FormScrollView>
      ) : (
        <Skeleton />
      )}
    </WizardStep>
  );
}
