import type { ImportGroup, ImportGroupOptions } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { xor } from 'es-toolkit/array/xor';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { ListRow } from '../../../../components/common/ListRow';
import { SelectionMark } from '../../../../components/common/SelectionMark';
import { useRowAdmins } from './useGroupOptions';

interface ImportGroupRowProps {
  group: ImportGroup;
  onChooseAdmins: () => void;
}

export function ImportGroupRow({ group, onChooseAdmins }: ImportGroupRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, status, existingGroup, personCount } = group;
  const { field } = useController<ImportGroupOptions, 'skippedNames'>({ name: 'skippedNames' });
  const { admins } = useRowAdmins(group);
  if (status === 'unavailable') {
    return (
      <ListRow
        leading={<Icon name="lock-closed-outline" color="textSecondary" />}
        title={name}
        subtitle={t('assignments.step.unavailable')}
      />
    );
  }

  const isIncluded = !field.value.includes(name);
  const adminNames = admins.map((admin) => admin.name ?? admin.email).join(', ');
  const details = compact([
    existingGroup && t(`groups.visibility.${existingGroup.visibility}.label`),
    adminNames && t('assignments.step.rowAdmins', { names: adminNames }),
  ]);
  return (
    <ListRow
      role="checkbox"
      aria-checked={isIncluded}
      leading={<SelectionMark shape="square" isChecked={isIncluded} />}
      title={<AppText weight="semibold">{existingGroup?.name ?? name}</AppText>}
      subtitle={[
        t('assignments.step.people', { count: personCount }),
        ...(isIncluded ? details : [t('assignments.step.skipped')]),
      ].join(' · ')}
      button={
        status === 'new' && isIncluded
          ? {
              label: t('assignments.step.addAdmin'),
              'aria-label': t('assignments.step.chooseRowAdmins', { name }),
              variant: 'text',
              onPress: onChooseAdmins,
            }
          : undefined
      }
      onPress={() => field.onChange(xor(field.value, [name]))}
    />
  );
}
