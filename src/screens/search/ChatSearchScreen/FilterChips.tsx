import { getChannelKind, type MessageSearchFilter } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { ChipRow } from '../../../components/common/ChipGroup';
import { useChannelTitle } from '../../../hooks/chats/useChannelTitle';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { formatFilterDate } from '../../../utils/formatDate';
import { FilterPickers, type FilterProps, type FilterFieldName } from './FilterPickers';
import { useStyles } from './styles';

/** Returns the label of each field that is set, such as "From Ada Sample". */
function useValueLabels({
  senderId,
  channelId,
  firstDay,
  lastDay,
}: MessageSearchFilter): Record<FilterFieldName, string | null> {
  const { t } = useTranslation();
  const sender = useMemberSummary(senderId ?? '');
  const channelTitle = useChannelTitle(channelId ?? '');
  return {
    senderId: senderId && t('search.filters.from', { name: sender.displayName }),
    channelId:
      channelId &&
      t(getChannelKind(channelId) === 'direct' ? 'search.filters.with' : 'search.filters.in', {
        name: channelTitle,
      }),
    firstDay: firstDay && t('search.filters.since', { date: formatFilterDate(firstDay) }),
    lastDay: lastDay && t('search.filters.until', { date: formatFilterDate(lastDay) }),
  };
}

export function FilterChips({ filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openField, setOpenField] = useState<FilterFieldName | null>(null);
  const valueLabels = useValueLabels(filter);

  function renderChip(field: FilterFieldName): ReactElement {
    const label = valueLabels[field];
    return label === null ? (
      <Chip
        label={t(`search.filters.${field}`)}
        trailingIcon="chevron-down"
        onPress={() => {
          Keyboard.dismiss();
          setOpenField(field);
        }}
      />
    ) : (
      <Chip
        label={label}
        aria-label={t('search.filters.remove', { label })}
        trailingIcon="close"
        isSelected
        onPress={() => onChange({ [field]: null })}
      />
    );
  }

  return (
    <>
      <View style={styles.chips}>
        <ChipRow>
          {renderChip('senderId')}
          {renderChip('channelId')}
          {renderChip('firstDay')}
          {renderChip('lastDay')}
          <Chip
            role="checkbox"
            label={t('search.filters.hasAttachment')}
            icon="attach"
            trailingIcon={filter.hasAttachment ? 'close' : undefined}
            isSelected={filter.hasAttachment}
            onPress={() => onChange({ hasAttachment: !filter.hasAttachment })}
          />
        </ChipRow>
      </View>
      <FilterPickers
        filter={filter}
        onChange={onChange}
        openField={openField}
        onClose={() => setOpenField(null)}
      />
    </>
  );
}
