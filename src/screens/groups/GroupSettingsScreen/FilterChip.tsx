import type { GroupRole } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/common/Chip';
import { useDialogs } from '../../../hooks/useDialogs';
import type { MEMBER_STATES } from './useMemberFilter';

type FilterOption = GroupRole | (typeof MEMBER_STATES)[number];

interface FilterChipProps<TOption> {
  label: string;
  options: readonly TOption[];
  /** Undefined stands for everyone. */
  value: TOption | undefined;
  onChange: (value: TOption | undefined) => void;
}

export function FilterChip<TOption extends FilterOption>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<TOption>): ReactElement {
  const { t } = useTranslation();
  const { showActionSheet } = useDialogs();
  const getLabel = (option?: FilterOption): string =>
    t(`groups.members.filter.options.${option ?? 'all'}`);
  return (
    <Chip
      label={value ? getLabel(value) : label}
      aria-label={t('directory.fieldPrefix', { label }) + getLabel(value)}
      trailingIcon="chevron-down"
      isSelected={value !== undefined}
      onPress={() =>
        showActionSheet({
          title: label,
          actions: [undefined, ...options].map((option) => ({
            isSelected: option === value,
            label: getLabel(option),
            onPress: () => onChange(option),
          })),
        })
      }
    />
  );
}
