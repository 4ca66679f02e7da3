import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { EmptyState } from '../../../components/common/EmptyState';
import { SearchField } from '../../../components/common/SearchField';
import { SharedContentList } from '../../../components/content/shared/SharedContentList';
import { SHARED_KIND_ICONS } from '../../../constants/icons';
import { useStyles } from './styles';

const FILE_KINDS = ['file', 'media'] as const;

export interface FileFilter {
  kind: (typeof FILE_KINDS)[number];
  query: string;
}

interface FileFilterBarProps {
  filter: FileFilter;
  onChange: (filter: FileFilter) => void;
}

export function FileFilterBar({ filter, onChange }: FileFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.fileFilter}>
      <SearchField
        label={t('groups.files.search')}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
        style={styles.fileSearch}
      />
      <ChipGroup
        label={t('groups.files.kindLabel')}
        options={FILE_KINDS}
        getOptionLabel={(kind) => t(`groups.files.kinds.${kind}`)}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
        style={styles.fileKinds}
      />
    </View>
  );
}

export function FilesTab({ groupId, kind, query }: FileFilter & { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const isSearching = query.trim() !== '';
  return (
    <SharedContentList
      scope={{ groupId }}
      kind={kind}
      query={query}
      empty={
        <EmptyState
          icon={isSearching ? 'search' : SHARED_KIND_ICONS[kind]}
          title={t(isSearching ? 'groups.files.noMatchesTitle' : `groups.files.empty.${kind}`)}
          message={t(isSearching ? 'groups.files.noMatchesMessage' : 'groups.files.emptyMessage')}
        />
      }
    />
  );
}
