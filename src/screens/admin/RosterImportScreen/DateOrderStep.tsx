import { dateOrderSchema, type DateOrder, type RosterError } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { Notice } from '../../../components/common/Notice';
import { RadioGroup } from '../../../components/common/RadioGroup';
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
          <Notice tint="amber" icon="calendar-outline" message={formatRosterError(ambiguousDate)} />
          <RadioGroup
            label={t('admin.rosterImport.dateOrder.question')}
            options={dateOrderSchema.options.map((dateOrder) => ({
              value: dateOrder,
              label: t(`admin.rosterImport.dateOrder.${dateOrder}.label`),
              description: t(`admin.rosterImport.dateOrder.${dateOrder}.description`),
            }))}
            value={null}
            onChange={onSelect}
          />
        </FormScrollView>
      ) : (
        <Skeleton />
      )}
    </WizardStep>
  );
}
