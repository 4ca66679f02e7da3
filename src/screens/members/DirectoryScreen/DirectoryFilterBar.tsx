import { badgeSchema, type ProfileField } from '@clubroom/domain';
import { partition } from 'es-toolkit/array/partition';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { listFilteredFields, type DirectoryFilter } from './directoryFilter';
import { useStyles } from './styles';

interface DirectoryFilterBarProps {
  fields: ProfileField[];
  filter: DirectoryFilter;
  onChange: (changes: Partial<DirectoryFilter>) => void;
  onOpenField: (field: ProfileField) => void;
}

export function DirectoryFilterBar({
  fields,
  filter,
  onChange,
  onOpenField,
}: DirectoryFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // A field with a selection moves to the start, so that no filter applies out of sight.
  const filteredFields = listFilteredFields(fields, filter);
  const orderedFields = partition(fields, (field) => filteredFields.includes(field)).flat();
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }, [filteredFields.length]);

  function renderFieldChip(field: ProfileField): ReactElement {
    const labels = filter.labelsByFieldId[field.id] ?? [];
    const [value = field.label, ...otherLabels] = labels;
    const isSelected = labels.length > 0;
    return (
      <Chip
        key={field.id}
        label={
          otherLabels.length > 0
            ? t('directory.filter.severalValues', { value, otherCount: otherLabels.length })
            : value
        }
        aria-label={
          isSelected
            ? t('directory.fieldPrefix', { label: field.label }) + labels.join(', ')
            : field.label
        }
        trailingIcon="chevron-down"
        isSelected={isSelected}
        onPress={() => onOpenField(field)}
      />
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {orderedFields.map(renderFieldChip)}
      {badgeSchema.options.map((badge) => (
        <Chip
          key={badge}
          role="checkbox"
          label={t(`directory.badgeFilters.${badge}`)}
          icon={badge === filter.badge ? 'checkmark' : undefined}
          isSelected={badge === filter.badge}
          onPress={() => onChange({ badge: badge === filter.badge ? null : badge })}
        />
      ))}
    </ScrollView>
  );
}
