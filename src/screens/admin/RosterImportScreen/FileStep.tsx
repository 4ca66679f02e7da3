import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../components/common/ActionBar';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { HeadingBlock } from '../../../components/common/HeadingBlock';
import { InlineError } from '../../../components/common/InlineError';
import { NavigationRow } from '../../../components/common/NavigationRow';
import { Notice } from '../../../components/common/Notice';
import { Skeleton } from '../../../components/common/Skeleton';
import { formatRosterError } from '../../../utils/admin/formatRosterFields';
import { ImportIntro } from './ImportIntro';
import type { RosterFileState } from './useRosterFile';
import { WizardStep } from './WizardStep';

function SheetList({ sheets, selectSheet }: RosterFileState): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <HeadingBlock
        title={t('admin.rosterImport.sheets.title')}
        message={t('admin.rosterImport.sheets.message')}
      />
      <Card isPadded={false}>
        {sheets?.map((sheet) => (
          <NavigationRow
            key={sheet.name}
            icon="grid-outline"
            title={sheet.name}
            subtitle={t('admin.rosterImport.sheets.rowCount', { count: sheet.rowCount })}
            onPress={() => void selectSheet(sheet)}
          />
        ))}
      </Card>
    </>
  );
}

export function FileStep(fileState: RosterFileState): ReactElement {
  const { t } = useTranslation();
  const { sheets, error, fileError, isLoading, pickFile } = fileState;
  return (
    <WizardStep
      step="file"
      footer={
        <ActionBar>
          <Button
            label={t(`admin.rosterImport.${sheets ? 'changeFile' : 'chooseFile'}`)}
            variant={sheets ? 'secondary' : 'primary'}
            icon="document-text-outline"
            isLoading={isLoading}
            requiresConnection
            onPress={pickFile}
          />
        </ActionBar>
      }
    >
      {isLoading ? (
        <Skeleton />
      ) : (
        <FormScrollView>
          <InlineError error={error} />
          {fileError && (
            <Notice
              role="alert"
              tint="red"
              icon="alert-circle-outline"
              message={formatRosterError(fileError)}
            />
          )}
          {sheets ? <SheetList {...fileState} /> : <ImportIntro />}
        </FormScrollView>
      )}
    </WizardStep>
  );
}
