import type { RosterPreview } from '@clubroom/domain';
import { xor } from 'es-toolkit/array/xor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppList } from '../../../components/common/AppList';
import { AppText } from '../../../components/common/AppText';
import { HeadingBlock } from '../../../components/common/HeadingBlock';
import { Notice } from '../../../components/common/Notice';
import { TopTabs } from '../../../components/common/TopTabs';
import { AbsentEntryRow, AcceptedRow, ErrorRow, NoticeRow } from './PreviewRows';
import { useStyles } from './styles';

const TAB_KEYS = [
  'additions',
  'changes',
  'notices',
  'errors',
  'omissions',
  'absentEntries',
] as const;

type PreviewItem = RosterPreview[(typeof TAB_KEYS)[number]][number];

interface PreviewListProps {
  preview: RosterPreview;
  /** The ids of the absent entries that lose access. */
  selectedIds: ReadonlySet<string>;
  onSelectionChange: (selectedIds: ReadonlySet<string>) => void;
}

export function PreviewList({
  preview,
  selectedIds,
  onSelectionChange,
}: PreviewListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [tabKey, setTabKey] = useState(
    TAB_KEYS.find((key) => preview[key].length > 0) ?? 'additions',
  );
  const tabKeys = TAB_KEYS.filter(
    (key) => (key !== 'omissions' && key !== 'notices') || preview[key].length > 0,
  );
  const deniedCount = preview.notices.filter(({ type }) => type !== 'renewed').length;
  const hasSelection = selectedIds.size > 0;

  function renderItem({ item }: { item: PreviewItem }): ReactElement {
    if ('code' in item) return <ErrorRow error={item} isRejected={tabKey === 'errors'} />;
    if ('type' in item) return <NoticeRow {...item} />;
    if ('after' in item) return <AcceptedRow {...item} />;
    return (
      <AbsentEntryRow
        entry={item}
        isChecked={selectedIds.has(item.id)}
        onToggle={() => onSelectionChange(new Set(xor([...selectedIds], [item.id])))}
      />
    );
  }

  return (
    <AppList<PreviewItem>
      data={preview[tabKey]}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          <View style={styles.listHeader}>
            <HeadingBlock
              title={t('admin.rosterImport.review.title')}
              message={t('admin.rosterImport.review.message', { count: preview.unchangedCount })}
            />
          </View>
          {deniedCount > 0 && (
            <Notice
              tint="amber"
              message={t('admin.rosterImport.notices.summary', { count: deniedCount })}
              style={styles.listHeader}
              action={{
                label: t('admin.rosterImport.notices.show'),
                onPress: () => setTabKey('notices'),
              }}
            />
          )}
          <TopTabs
            tabs={tabKeys.map((key) => ({
              key,
              label: t(`admin.rosterImport.tabs.${key}`),
              count: preview[key].length,
            }))}
            selectedKey={tabKey}
            onSelect={setTabKey}
          />
          {tabKey === 'errors' && preview.errors.length > 0 && (
            <Notice message={t('admin.rosterImport.errorsHint')} style={styles.listHeader} />
          )}
          {tabKey === 'absentEntries' && preview.absentEntries.length > 0 && (
            <Notice
              message={t('admin.rosterImport.absentHint')}
              style={styles.listHeader}
              action={{
                label: t(`admin.rosterImport.${hasSelection ? 'selectNone' : 'selectAll'}`),
                onPress: () =>
                  onSelectionChange(
                    new Set(hasSelection ? [] : preview.absentEntries.map(({ id }) => id)),
                  ),
              }}
            />
          )}
        </>
      }
      ListEmptyComponent={
        <AppText color="textSecondary" isCentered style={styles.emptyTab}>
          {t(`admin.rosterImport.emptyTabs.${tabKey}`)}
        </AppText>
      }
    />
  );
}
