import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { useStyles } from './styles';
import type { RosterFileState } from './useRosterFile';

export function FileCard({
  fileName,
  file,
  preview,
  pickFile,
  loadPreview,
}: RosterFileState): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dateOrder = preview && file?.dateOrder;
  const unchangedCount = preview?.unchangedCount ?? 0;
  return (
    <View style={styles.stack}>
      <Card isPadded={false}>
        <ListRow
          leading={<Icon name="document-text" size="xl" color="primaryText" />}
          title={fileName}
          subtitle={
            unchangedCount > 0 && t('admin.rosterImport.unchanged', { count: unchangedCount })
          }
          button={{
            label: t('admin.rosterImport.changeFile'),
            variant: 'text',
            requiresConnection: true,
            onPress: pickFile,
          }}
        />
      </Card>
      {dateOrder && (
        <Notice
          icon="calendar-outline"
          message={t(`admin.rosterImport.dateOrder.${dateOrder}.description`)}
          action={{
            label: t('admin.rosterImport.dateOrder.swap'),
            onPress: () => loadPreview(dateOrder === 'dayFirst' ? 'monthFirst' : 'dayFirst'),
          }}
        />
      )}
    </View>
  );
}
