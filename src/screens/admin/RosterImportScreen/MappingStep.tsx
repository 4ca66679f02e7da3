import {
  assignColumnUse,
  canBeStatusColumn,
  suggestExcludedStatuses,
  type ColumnUse,
  type RosterDescription,
  type RosterMapping,
} from '@clubroom/domain';
import { xor } from 'es-toolkit/array/xor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../components/common/ActionBar';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { HeadingBlock } from '../../../components/common/HeadingBlock';
import { InlineError } from '../../../components/common/InlineError';
import { Notice } from '../../../components/common/Notice';
import { RadioGroup } from '../../../components/common/RadioGroup';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useProfileFields } from '../../../hooks/members/useProfileFields';
import { ColumnRow } from './ColumnRow';
import { formatColumnHeading, formatColumnSamples, listColumnUseOptions } from './columnLabels';
import { WizardStep } from './WizardStep';

interface MappingStepProps extends RosterDescription {
  error: unknown;
  isLoading: boolean;
  onChange: (mapping: RosterMapping) => void;
  onContinue: () => void;
  onBack: () => void;
}

function StatusValues({ columns, mapping, onChange }: MappingStepProps): ReactElement | null {
  const { t } = useTranslation();
  const { columnUses, excludedStatuses } = mapping;
  const statusColumn = columns[columnUses.indexOf('status')];
  if (!statusColumn) return null;
  return (
    <>
      <HeadingBlock
        title={t('admin.rosterImport.statuses.title')}
        message={t('admin.rosterImport.statuses.message')}
      />
      <Card isPadded={false}>
        {statusColumn.values.map(({ key, label, rowCount }) => {
          const isIncluded = !excludedStatuses.includes(key);
          return (
            <SwitchRow
              key={key}
              label={label || t('admin.rosterImport.statuses.blank')}
              description={t(
                `admin.rosterImport.statuses.${isIncluded ? 'included' : 'excluded'}`,
                {
                  count: rowCount,
                },
              )}
              value={isIncluded}
              onValueChange={() =>
                onChange({ columnUses, excludedStatuses: xor(excludedStatuses, [key]) })
              }
            />
          );
        })}
      </Card>
    </>
  );
}

export function MappingStep(props: MappingStepProps): ReactElement {
  const { columns, rowCount, mapping, error, isLoading, onChange, onContinue, onBack } = props;
  const { t } = useTranslation();
  const options = listColumnUseOptions(useProfileFields().value ?? []);
  const [editedIndex, setEditedIndex] = useState(-1);
  const editedColumn = columns[editedIndex];
  const hasEmailColumn = mapping.columnUses.includes('email');

  function selectUse(use: ColumnUse): void {
    const columnUses = assignColumnUse(mapping.columnUses, editedIndex, use);
    const statusIndex = columnUses.indexOf('status');
    const excludedStatuses =
      statusIndex === mapping.columnUses.indexOf('status')
        ? mapping.excludedStatuses
        : suggestExcludedStatuses(columns[statusIndex]);
    onChange({ columnUses, excludedStatuses });
    setEditedIndex(-1);
  }

  return (
    <WizardStep
      step="columns"
      onBack={onBack}
      footer={
        <ActionBar>
          <InlineError error={error} />
          {!hasEmailColumn && (
            <Notice
              role="alert"
              tint="amber"
              message={t('admin.rosterImport.columns.emailRequired')}
            />
          )}
          <Button
            label={t('admin.rosterImport.columns.submit', { count: rowCount })}
            disabled={!hasEmailColumn}
            isLoading={isLoading}
            requiresConnection
            onPress={onContinue}
          />
        </ActionBar>
      }
    >
      <FormScrollView>
        <HeadingBlock
          title={t('admin.rosterImport.columns.title')}
          message={t('admin.rosterImport.columns.message', { count: rowCount })}
        />
        <Card isPadded={false}>
          {columns.map((column, index) => (
            <ColumnRow
              key={index}
              column={column}
              columnIndex={index}
              option={options.find(({ value }) => value === mapping.columnUses[index])}
              onPress={() => setEditedIndex(index)}
            />
          ))}
        </Card>
        <StatusValues {...props} />
      </FormScrollView>
      <BottomSheet
        hasCloseButton
        isVisible={editedColumn !== undefined}
        title={editedColumn && formatColumnHeading(editedColumn, editedIndex)}
        isPadded
        onClose={() => setEditedIndex(-1)}
      >
        {editedColumn && (
          <RadioGroup
            label={formatColumnSamples(editedColumn)}
            options={options.filter(
              ({ value }) => value !== 'status' || canBeStatusColumn(editedColumn),
            )}
            value={mapping.columnUses[editedIndex]}
            onChange={selectUse}
          />
        )}
      </BottomSheet>
    </WizardStep>
  );
}
